import type {ReactNode} from 'react';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';

export const ScannerScreen = (): ReactNode => (
  <Screen>
    <ScreenHeader title="Scanner" />
  </Screen>
);
