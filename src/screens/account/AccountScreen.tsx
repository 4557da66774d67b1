import type {ReactNode} from 'react';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';

export const AccountScreen = (): ReactNode => (
  <Screen>
    <ScreenHeader root title="Account" />
  </Screen>
);
