import {useFocusEffect} from '@react-navigation/native';
import {type ReactNode, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../features/localisation/useFormat';
import {Button} from '../../shared/ui/Button';
import {ScreenFooter} from '../../shared/ui/ScreenFooter';
import {ScreenScroll} from '../../shared/ui/ScreenScroll';
import type {Action} from '../../shared/ui/TextButton';

export type StepAction = Action & {totalCents: number; loading?: boolean; disabled?: boolean};

type StepPageProps = {
  next: StepAction;
  /** Shown right above the button, where it cannot be missed. */
  notice?: ReactNode;
  children: ReactNode;
};

const DOUBLE_TAP_MS = 350;

/** Each step's button is in the same spot, so a double tap on Continue could place the order. */
const DoubleTapShield = (): ReactNode => {
  const [isUp, setUp] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setUp(true);
      };
    }, []),
  );
  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
};

export const StepPage = ({
  next: {totalCents, ...button},
  notice,
  children,
}: StepPageProps): ReactNode => (
  <>
    <ScreenScroll>{children}</ScreenScroll>
    <ScreenFooter>
      {notice}
      <Button {...button} detail={useFormat().money(totalCents)} />
      <DoubleTapShield />
    </ScreenFooter>
  </>
);
