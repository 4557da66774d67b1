import type {ReactNode} from 'react';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';

export const ClubScreen = (): ReactNode => (
  <Screen>
    <ScreenHeader title="Club" />
  </Screen>
);
