import type {User} from '@patli/domain/api';
import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {requireSignIn} from '../../features/session/signInFlow';
import {space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {Icon} from '../../shared/ui/Icon';
import {Touchable} from '../../shared/ui/Touchable';
import {ClubTile} from '../club/ClubTile';
import {Avatar} from './Avatar';

type IdentityProps = {name?: string | null; title: string; caption: string};

const Identity = ({name, title, caption}: IdentityProps): ReactNode => {
  const {isLargeText} = useTheme();
  return (
    <View style={styles.identity}>
      {!isLargeText && <Avatar name={name} />}
      <View style={styles.words}>
        <AppText variant="heading">{title}</AppText>
        <AppText color="secondary" maxFontSizeMultiplier={1.6}>
          {caption}
        </AppText>
      </View>
    </View>
  );
};

/** Who is signed in or, for a guest, the invitation to sign in, above the Club tile. */
export const AccountHeader = ({user}: {user: User | null}): ReactNode => {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Card attached style={styles.card}>
      {user ? (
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
      ) : (
        <>
          <View style={styles.row}>
            <Identity title={t('guest.title')} caption={t('guest.text')} />
          </View>
          <Button label={t('guest.action')} onPress={requireSignIn} />
        </>
      )}
      <ClubTile />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  identity: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.gutter},
  words: {flex: 1},
});
