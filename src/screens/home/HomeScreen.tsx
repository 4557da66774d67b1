import type {ReactNode} from 'react';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';

export const HomeScreen = (): ReactNode => (
  <Screen>
    <ScreenHeader root title="Home" />
  </Screen>
);
