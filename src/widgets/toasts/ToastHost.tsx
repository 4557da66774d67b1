import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {type ReactNode, useEffect} from 'react';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {hideToast, useCurrentToast} from '../../features/toasts/toasts';
import {createStyles} from '../../shared/theme/createStyles';
import {motion, radius, size, space} from '../../shared/theme/metrics';
import {announceText} from '../../shared/ui/announcements';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {TextButton} from '../../shared/ui/TextButton';

const GLYPHS = {info: Info, success: CircleCheck, error: CircleAlert};

// A toast floats above a tab bar and a footer, so that it never covers a main action.
const TAB_BAR = 60;
const FOOTER = 76;

export const ToastHost = (): ReactNode => {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const toast = useCurrentToast();
  const isShown = toast !== null;
  const rise = useAnimatedStyle(() => ({
    transform: [
      {translateY: withTiming(isShown ? 0 : space.gutter, {duration: motion.standardMs})},
    ],
  }));

  useEffect(() => {
    if (toast) announceText(toast.text);
  }, [toast]);

  return (
    <KeyboardStickyView
      offset={{opened: bottom + TAB_BAR}}
      style={[styles.layer, {bottom: bottom + TAB_BAR + FOOTER}]}>
      <Animated.View style={rise}>
        {toast && (
          <View role="status" style={styles.toast}>
            <View style={styles.message}>
              <Icon glyph={GLYPHS[toast.tone ?? 'info']} color="surface" size={20} />
              <AppText weight="medium" color="surface" style={styles.text}>
                {toast.text}
              </AppText>
            </View>
            {toast.action && (
              <TextButton
                {...toast.action}
                color="onToast"
                onPress={() => {
                  hideToast();
                  toast.action?.onPress();
                }}
              />
            )}
          </View>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
};

const useStyles = createStyles(({colors, isLargeText}) => ({
  layer: {position: 'absolute', left: space.gutter, right: space.gutter},
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.gutter,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
  message: {
    minHeight: size.control,
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: space.sm,
  },
  text: {flex: 1},
}));
