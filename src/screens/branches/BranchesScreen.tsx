import type {ReactNode} from 'react';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';

export const BranchesScreen = (): ReactNode => (
  <Screen>
    <ScreenHeader title="Branches" />
  </Screen>
);
