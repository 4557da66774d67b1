import {type ReactNode, use} from 'react';
import {RefreshControl, type RefreshControlProps, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../theme/ThemeProvider';
import {DarkTopContext} from './Screen';

/** On a `darkTop` screen the list starts behind the status bar, so the spinner moves below it. */
export const AppRefreshControl = ({style, ...rest}: RefreshControlProps): ReactNode => {
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  const isOverHero = use(DarkTopContext);
  return (
    <RefreshControl
      {...rest}
      progressViewOffset={isOverHero ? top : 0}
      tintColor={isOverHero ? colors.onFill : colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
      style={style ?? styles.aboveContent}
    />
  );
};

// iOS draws the spinner behind the content. On Android the list passes its own layout as `style`.
const styles = StyleSheet.create({aboveContent: {zIndex: 1}});
