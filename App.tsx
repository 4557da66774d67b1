import type {ReactNode} from 'react';
import {AppProviders} from './src/app/AppProviders';
import {CrashBoundary} from './src/app/CrashBoundary';
import {RootNavigator} from './src/app/RootNavigator';
import {StartUp} from './src/app/StartUp';
import type {DeviceServices} from './src/shared/native/deviceServices';

type AppProps = {device: DeviceServices; apiUrl: string};

export const App = ({device, apiUrl}: AppProps): ReactNode => (
  <AppProviders device={device}>
    <CrashBoundary onCrash={device.reportCrash}>
      <StartUp apiUrl={apiUrl}>
        <RootNavigator />
      </StartUp>
    </CrashBoundary>
  </AppProviders>
);
