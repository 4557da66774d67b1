import type {ReactNode} from 'react';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';

export const AddressFormScreen = (): ReactNode => (
  <Screen>
    <ScreenHeader title="AddressForm" />
  </Screen>
);
