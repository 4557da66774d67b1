import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles} from '../../shared/theme/createStyles';
import {radius} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {AppText} from '../../shared/ui/AppText';
import {Gradient} from '../../shared/ui/Gradient';
import {Icon} from '../../shared/ui/Icon';

type AvatarProps = {name?: string | null; large?: boolean};

/** The first character of `name` on the brand gradient, or an icon when `name` is empty. */
export const Avatar = ({name, large}: AvatarProps): ReactNode => {
  const styles = useStyles();
  const {gradients} = useTheme();
  const [initial] = name?.trim() ?? '';
  return (
    <View aria-hidden style={[styles.avatar, large && styles.large]}>
      <Gradient colors={gradients.hero} />
      {initial ? (
        <AppText variant={large ? 'display' : 'title'} color="onFill">
          {initial.toUpperCase()}
        </AppText>
      ) : (
        <Icon glyph={UserRound} color="onFill" size={28} />
      )}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  avatar: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.selected,
    overflow: 'hidden',
  },
  large: {width: 80, height: 80},
}));
