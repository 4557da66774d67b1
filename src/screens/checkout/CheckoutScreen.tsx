import type {ReactNode} from 'react';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';

export const CheckoutScreen = (): ReactNode => (
  <Screen>
    <ScreenHeader title="Checkout" />
  </Screen>
);
