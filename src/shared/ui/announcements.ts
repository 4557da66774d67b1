import {NavigationContext} from '@react-navigation/native';
import {use, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader read `text` once it has finished its current speech. */
export const announceText = (text: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true});

/**
 * Announces `text` when it appears or changes, unless its screen is unfocused.
 * Use it in place of `aria-live`, which iOS ignores.
 */
export const useAnnouncement = (text: string | undefined): void => {
  const navigation = use(NavigationContext);
  useEffect(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (text && isFocused) announceText(text);
  }, [text, navigation]);
};
