import {useScrollToTop} from '@react-navigation/native';
import {type ComponentPropsWithRef, type ReactNode, useImperativeHandle, useRef} from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {space} from '../theme/metrics';
import {useBottomInset} from './useBottomInset';

// A footer rides on the keyboard; this keeps the focused field and its error above both.
const ABOVE_KEYBOARD = 120;

/** A screen's scrolling body, with cards 8 points apart. */
export const ScreenScroll = ({
  ref,
  contentContainerStyle,
  ...rest
}: ComponentPropsWithRef<typeof KeyboardAwareScrollView>): ReactNode => {
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const paddingBottom = space.md + useBottomInset();
  useImperativeHandle(ref, () => scrollView.current!);
  useScrollToTop(scrollView);
  return (
    <KeyboardAwareScrollView
      ref={scrollView}
      bottomOffset={ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      {...rest}
      contentContainerStyle={[{gap: space.sm, paddingBottom}, contentContainerStyle]}
    />
  );
};
