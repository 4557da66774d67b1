import type {ReactNode} from 'react';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';

export const CartScreen = (): ReactNode => (
  <Screen>
    <ScreenHeader root title="Cart" />
  </Screen>
);
