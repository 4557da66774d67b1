import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius} from '../theme/metrics';
import {useTheme} from '../theme/ThemeProvider';
import {TitleBar, type TitleBarProps} from './TitleBar';

type ScreenHeaderProps = TitleBarProps & {
  /** Squares the lower corners, for content that starts with an attached Card. */
  attached?: boolean;
  children?: ReactNode;
};

/** The plain header of working screens. */
export const ScreenHeader = ({attached, children, ...bar}: ScreenHeaderProps): ReactNode => {
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  const corner = attached ? 0 : radius.card;
  return (
    <View
      style={{
        paddingTop: top,
        borderBottomLeftRadius: corner,
        borderBottomRightRadius: corner,
        backgroundColor: colors.surface,
      }}>
      <TitleBar {...bar} />
      {children}
    </View>
  );
};
