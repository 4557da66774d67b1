import {fireEvent, screen} from '@testing-library/react-native';
import axios from 'axios';
import {Platform, RefreshControl, ScrollView, StyleSheet} from 'react-native';
import {TABS} from '../../features/navigation/routes';
import {ORDER, PRODUCT, rejectWithNetworkError, UNPAID_ORDER} from './fakeApi';
import {httpAdapter, launchApp, openScreen, TOP_INSET, waitForIdle} from './releaseApp';
import {findRowsThatCannotWrap, findStringsOutsideText} from './nativeTreeRules';

const getTab = name => screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', {name});

test.each([
  ['Home', 'Paracetamol', undefined],
  ['Offers', 'Paracetamol', undefined],
  ['Search', 'Paracetamol', {query: 'para'}],
  ['Scanner', /barcode/i, undefined],
  ['Category', 'Paracetamol', {category: 'medicine'}],
  ['Dermocosmetics', 'Paracetamol', undefined],
  ['Product', 'Dolfin', {productId: PRODUCT.id}],
  ['Favourites', 'Paracetamol', undefined],
  ['Cart', 'Subtotal', undefined],
  ['Checkout', 'Casa', {step: 'address', seenCents: ORDER.totalCents}],
  ['Checkout', 'As soon as possible', {step: 'delivery', seenCents: ORDER.totalCents}],
  ['Checkout', 'Exact amount', {step: 'payment', seenCents: ORDER.totalCents}],
  ['Checkout', 'Place order', {step: 'review', seenCents: ORDER.totalCents}],
  ['CardPayment', ORDER.folio, {orderId: UNPAID_ORDER.id}],
  ['Orders', /P-1001/, undefined],
  ['Order', 'Cash on delivery', {orderId: ORDER.id}],
  ['Account', 'Ana López', undefined],
  ['SignIn', 'Sign in', undefined],
  ['Profile', /ana@example.com/, undefined],
  ['ResetPassword', /password/, undefined],
  ['ChangePassword', /password/, undefined],
  ['DeleteAccount', /Delete/, undefined],
  ['Addresses', 'Casa', undefined],
  ['AddressForm', 'For the courier', undefined],
  ['Legal', 'Farmacias Patli', {page: 'privacy'}],
  ['Club', 'Ana López', undefined],
  ['Branches', 'Patli Roma', undefined],
  ['Help', /1234/, undefined],
  ['Consultation', /911/, undefined],
])('at 200%% text, %s shows %s in a valid native tree', async (name, expectedText, params) => {
  await launchApp({fontScale: 2});
  await openScreen(name, params);
  expect(screen.queryAllByText(expectedText)).not.toHaveLength(0);
  const tree = screen.toJSON();
  expect(findStringsOutsideText(tree)).toEqual([]);
  expect(findRowsThatCannotWrap(tree)).toEqual([]);
});

test('every request goes to the configured host, over HTTPS', async () => {
  await launchApp();
  const origins = httpAdapter.mock.calls.map(([config]) => new URL(axios.getUri(config)).origin);
  expect(new Set(origins)).toEqual(new Set(['https://api.patli.test']));
});

test('every tab opens with no server', async () => {
  httpAdapter.mockImplementation(rejectWithNetworkError);
  await launchApp();
  for (const name of TABS) {
    const tab = getTab(name);
    fireEvent.press(tab);
    await waitForIdle();
    expect(tab).toBeSelected();
  }
});

test.each(['Home', 'Account'])('pressing the selected %s tab scrolls to the top', async name => {
  await launchApp();
  await openScreen(name);
  fireEvent.press(getTab(name));
  await waitForIdle();
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({y: 0, animated: true});
});

test('line height stops growing with the system text size when font size does', async () => {
  await launchApp({fontScale: 2});
  const {allowFontScaling, style} = screen.getByRole('heading', {name: 'Categories'}).props;
  expect(allowFontScaling).toBe(false);
  expect(StyleSheet.flatten(style)).toMatchObject({fontSize: 18 * 1.7, lineHeight: 24 * 1.7});
});

test("Home's refresh spinner is below the status bar", async () => {
  await launchApp();
  expect(screen.UNSAFE_getByType(RefreshControl).props.progressViewOffset).toBe(TOP_INSET);
});

test("a number pad's button is in the app's language", async () => {
  await launchApp({language: 'es'});
  await openScreen('AddressForm');
  expect(screen.getByLabelText('Código postal')).toHaveProp(
    'inputAccessoryViewButtonLabel',
    'Siguiente',
  );
});

test('a request to focus Search mounts a new field with autoFocus', async () => {
  await launchApp();
  await openScreen('Search');
  const previousField = screen.getByRole('searchbox');
  await openScreen('Search', {focus: true});
  expect(previousField).not.toBeOnTheScreen();
  expect(screen.getByRole('searchbox')).toHaveProp('autoFocus', true);
});
