import {QueryClientProvider} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {queryClient} from '../features/api/http/queryClient';
import {i18n} from '../features/localisation/i18n';
import {store} from '../features/redux/store';
import {DeviceContext} from '../shared/native/DeviceContext';
import type {DeviceServices} from '../shared/native/deviceServices';
import {ThemeProvider} from '../shared/theme/ThemeProvider';

type AppProvidersProps = {device: DeviceServices; children: ReactNode};

export const AppProviders = ({device, children}: AppProvidersProps): ReactNode => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <DeviceContext value={device}>
          <StoreProvider store={store}>
            <QueryClientProvider client={queryClient}>
              <I18nextProvider i18n={i18n}>
                <ThemeProvider>{children}</ThemeProvider>
              </I18nextProvider>
            </QueryClientProvider>
          </StoreProvider>
        </DeviceContext>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
