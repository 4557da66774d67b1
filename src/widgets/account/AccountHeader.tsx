import type {User} from '@patli/domain/api';
import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {requireSignIn} from '../../features/session/signInFlow';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {Gradient} from '../../shared/ui/Gradient';
import {Icon} from '../../shared/ui/Icon';
import {Touchable} from '../../shared/ui/Touchable';

type IdentityProps = {name?: string | null; title: string; caption: string};

const Identity = ({name, title, caption}: IdentityProps): ReactNode => {
  const styles = useStyles();
  const {gradients, isLargeText} = useTheme();
  const [initial] = name ?? '';
  return (
    <View style={styles.identity}>
      {!isLargeText && (
        <View aria-hidden style={styles.avatar}>
          <Gradient colors={gradients.hero} />
          {initial ? (
            <AppText variant="title" color="onFill">
              {initial.toUpperCase()}
            </AppText>
          ) : (
            <Icon glyph={UserRound} color="onFill" size={28} />
          )}
        </View>
      )}
      <View style={styles.words}>
        <AppText variant="heading">{title}</AppText>
        <AppText color="secondary">{caption}</AppText>
      </View>
    </View>
  );
};

/** Who is signed in or, for a guest, the invitation to sign in. */
export const AccountHeader = ({user}: {user: User | null}): ReactNode => {
  const {t} = useTranslation('account');
  const styles = useStyles();
  const navigation = useNavigation();
  return user ? (
    <Card attached>
      <Touchable
        wide
        accessibilityHint={t('profile.edit')}
        onPress={() => navigation.navigate('Profile')}
        style={styles.row}>
        <Identity
          name={user.name}
          title={user.name ?? t('profile.incomplete')}
          caption={user.email}
        />
        <Icon glyph={ChevronRight} color="quiet" size={20} />
      </Touchable>
    </Card>
  ) : (
    <Card attached style={styles.invitation}>
      <View style={styles.row}>
        <Identity title={t('guest.title')} caption={t('guest.text')} />
      </View>
      <Button label={t('guest.action')} onPress={requireSignIn} />
    </Card>
  );
};

const useStyles = createStyles(({colors}) => ({
  invitation: {gap: space.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  identity: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.gutter},
  avatar: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.selected,
    overflow: 'hidden',
  },
  words: {flex: 1},
}));
