import type {ReactNode} from 'react';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';

export const DeleteAccountScreen = (): ReactNode => (
  <Screen>
    <ScreenHeader title="DeleteAccount" />
  </Screen>
);
