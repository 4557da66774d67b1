import type {ReactNode} from 'react';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';

export const OrdersScreen = (): ReactNode => (
  <Screen>
    <ScreenHeader title="Orders" />
  </Screen>
);
