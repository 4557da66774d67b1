import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactNode, use} from 'react';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {createStyles} from '../theme/createStyles';
import {space} from '../theme/metrics';
import {useBottomInset} from './useBottomInset';

/** Holds the screen's main action at the bottom, or on top of the keyboard. */
export const ScreenFooter = ({children}: {children: ReactNode}): ReactNode => {
  const styles = useStyles();
  const inset = useBottomInset();
  const coveredByKeyboard = use(BottomTabBarHeightContext) ?? inset;
  return (
    <KeyboardStickyView
      offset={{opened: coveredByKeyboard}}
      style={[styles.footer, {paddingBottom: space.sm + inset}]}>
      {children}
    </KeyboardStickyView>
  );
};

const useStyles = createStyles(({colors}) => ({
  footer: {
    gap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.field,
    backgroundColor: colors.surface,
  },
}));
