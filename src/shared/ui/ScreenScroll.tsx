import type {ComponentProps, ReactNode} from 'react';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {space} from '../theme/metrics';
import {useBottomInset} from './useBottomInset';

// A footer rides on the keyboard; this keeps the focused field and its error above both.
const ABOVE_KEYBOARD = 120;

/** A screen's scrolling body, with cards 8 points apart. */
export const ScreenScroll = ({
  contentContainerStyle,
  ...rest
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactNode => (
  <KeyboardAwareScrollView
    bottomOffset={ABOVE_KEYBOARD}
    keyboardShouldPersistTaps="handled"
    showsVerticalScrollIndicator={false}
    {...rest}
    contentContainerStyle={[
      {gap: space.sm, paddingBottom: space.md + useBottomInset()},
      contentContainerStyle,
    ]}
  />
);
