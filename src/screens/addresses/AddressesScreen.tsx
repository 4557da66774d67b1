import type {ReactNode} from 'react';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';

export const AddressesScreen = (): ReactNode => (
  <Screen>
    <ScreenHeader title="Addresses" />
  </Screen>
);
