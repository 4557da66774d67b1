import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {QueryClientProvider} from '@tanstack/react-query';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {RefreshControl} from 'react-native';
import {Provider} from 'react-redux';
import {api} from '../../../features/api/http/client';
import {queryClient} from '../../../features/api/http/queryClient';
import {NOW, offer, product} from '../../../features/cart/test/fixtures';
import {i18n} from '../../../features/localisation/i18n';
import {store} from '../../../features/redux/store';
import {SheetProvider} from '../../../shared/ui/SheetProvider';
import {OffersScreen} from '../OffersScreen';

const Stack = createNativeStackNavigator();

const createOffersPage = (name: string) => ({
  items: [product(name, {name, category: 'baby', presentation: '', offers: [offer(80_00)]})],
  total: 1,
  page: 1,
});

// The browser has no pull gesture, so this runs against React Native's own RefreshControl.
test('pull to refresh replaces the offers', async () => {
  jest.useFakeTimers({now: NOW});
  const getRequest = jest.spyOn(api, 'get').mockResolvedValue(createOffersPage('Pañales'));
  render(
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <NavigationContainer>
            <SheetProvider>
              <Stack.Navigator>
                <Stack.Screen name="Offers" component={OffersScreen} />
              </Stack.Navigator>
            </SheetProvider>
          </NavigationContainer>
        </I18nextProvider>
      </QueryClientProvider>
    </Provider>,
  );
  await screen.findByText('Pañales');

  getRequest.mockResolvedValue(createOffersPage('Toallitas'));
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Toallitas')).toBeOnTheScreen();
  expect(screen.queryByText('Pañales')).toBeNull();
});
