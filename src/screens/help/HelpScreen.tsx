import type {ReactNode} from 'react';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';

export const HelpScreen = (): ReactNode => (
  <Screen>
    <ScreenHeader title="Help" />
  </Screen>
);
