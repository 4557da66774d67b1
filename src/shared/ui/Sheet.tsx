import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {type ReactNode, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, BackHandler, Keyboard, Platform, type Text, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles} from '../theme/createStyles';
import {motion, radius, space} from '../theme/metrics';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {useHiddenBackground} from './SheetProvider';

type SheetProps = {
  title: string;
  onClose: () => void;
  /** A control beside the title. */
  trailing?: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
};

const SLIDE = {duration: motion.tabsMs};

const Scrim = (props: BottomSheetBackdropProps): ReactNode => (
  <BottomSheetBackdrop
    {...props}
    accessible={false}
    accessibilityRole="none"
    accessibilityLabel=""
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={1}
    style={[props.style, useStyles().scrim]}
  />
);

const Ground = ({style}: BottomSheetBackgroundProps): ReactNode => (
  <View style={[style, useStyles().ground]} />
);

const Grip = (): ReactNode => <View style={useStyles().grip} />;

const OpenSheet = ({title, onClose, trailing, footer, children}: SheetProps): ReactNode => {
  const {t} = useTranslation('common');
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const heading = useRef<Text>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  useHiddenBackground();

  useEffect(() => {
    const sheet = modal.current;
    Keyboard.dismiss();
    sheet?.present();
    // Unmounting alone leaves a sheet on screen if its opening animation has not started.
    return () => sheet?.dismiss();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  const focusHeading = (snapIndex: number): void => {
    if (snapIndex === 0 && heading.current) {
      AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
    }
  };

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      stackBehavior="push"
      topInset={top + space.gutter}
      animationConfigs={SLIDE}
      keyboardBlurBehavior="restore"
      backdropComponent={Scrim}
      backgroundComponent={Ground}
      handleComponent={Grip}
      onChange={focusHeading}
      // It also fires after sliding out once unmounted, when the owner may have opened a new one.
      onDismiss={() => modal.current && onClose()}>
      <View
        role="dialog"
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.dialog}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={styles.header}>
            <AppText ref={heading} role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            {trailing}
            <IconButton glyph={X} label={t('close')} color="secondary" onPress={onClose} />
          </View>
          <View
            style={[
              styles.content,
              {paddingBottom: footer ? footerHeight + space.xs : bottom + space.md},
            ]}>
            {children}
          </View>
        </BottomSheetScrollView>
        {footer ? (
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, {paddingBottom: bottom + space.gutter}]}>
            {footer}
          </View>
        ) : null}
      </View>
    </BottomSheetModal>
  );
};

/**
 * The one bottom sheet. It fits its content, and Android's Back closes it first.
 * It renders above every screen, so it hides while its own screen is unfocused.
 */
export const Sheet = ({visible, ...sheet}: SheetProps & {visible: boolean}): ReactNode => {
  const isFocused = useIsFocused();
  return visible && isFocused && <OpenSheet {...sheet} />;
};

const useStyles = createStyles(({colors}) => ({
  scrim: {backgroundColor: colors.scrim},
  ground: {
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  grip: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  dialog: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingBottom: space.xs,
  },
  title: {flex: 1},
  content: {gap: space.gutter, paddingHorizontal: space.md},
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: space.sm,
    paddingTop: space.gutter,
    paddingHorizontal: space.md,
    backgroundColor: colors.surface,
  },
}));
