import type {ReactNode} from 'react';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';

export const OffersScreen = (): ReactNode => (
  <Screen>
    <ScreenHeader title="Offers" />
  </Screen>
);
