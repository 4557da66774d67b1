import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, DeviceEventEmitter} from 'react-native';
import {navigationRef} from '../../features/navigation/navigationRef';
import {launchApp, openScreen, pressButton, waitForIdle} from './releaseApp';

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});

const pressBack = async () => {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitForIdle();
};

const getScreenName = () => navigationRef.getCurrentRoute().name;

const openDeliveryStep = async () => {
  await openScreen('Cart');
  await pressButton(/Checkout/);
  await pressButton(/Continue/);
};

beforeEach(() => launchApp());

test('Back closes a sheet and keeps its screen', async () => {
  await openDeliveryStep();
  fireEvent.press(screen.getByRole('radio', {name: /Schedule/}));
  await waitForIdle();
  expect(screen.getByText('When should we bring it?')).toBeOnTheScreen();

  await pressBack();
  expect(screen.queryByText('When should we bring it?')).toBeNull();
  expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
});

test('Back returns through the checkout steps to the cart', async () => {
  await openDeliveryStep();
  await pressBack();
  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
  await pressBack();
  expect(getScreenName()).toBe('Cart');
});

test('Back on an edited form asks first, and a second Back keeps the form', async () => {
  await openScreen('AddressForm');
  fireEvent.changeText(screen.getByLabelText('Street'), 'Durango');
  await waitForIdle();
  await pressBack();
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByLabelText('Street')).toHaveDisplayValue('Durango');
});

test('Back goes from another tab to Home, and only then exits', async () => {
  await openScreen('Account');
  await pressBack();
  expect(getScreenName()).toBe('Home');
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});
