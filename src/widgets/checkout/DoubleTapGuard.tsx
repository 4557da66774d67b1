import {useFocusEffect} from '@react-navigation/native';
import {type ReactNode, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_MS = 350;

/**
 * Blocks touches on its parent for `DOUBLE_TAP_MS` after the screen gains focus. Continue, Place
 * order and Reorder share one position, so a double tap on one would otherwise press the next.
 */
export const DoubleTapGuard = (): ReactNode => {
  const [isBlocking, setBlocking] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setBlocking(false), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setBlocking(true);
      };
    }, []),
  );
  return isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />;
};
