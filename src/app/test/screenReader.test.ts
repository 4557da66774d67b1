import {BottomSheetModal} from '@gorhom/bottom-sheet';
import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {ORDER, PRODUCT} from './fakeApi';
import {launchApp, openScreen, pressButton} from './releaseApp';

const SHEET_TITLE = 'Where should we deliver?';

const getAnnouncements = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

const openDestinationSheet = () => pressButton(/Casa · Durango/);

beforeEach(() => launchApp());

test('the screen behind a sheet is hidden until the sheet closes', async () => {
  await openDestinationSheet();
  expect(screen.queryByText('Categories')).toBeNull();
  await pressButton('Close');
  expect(screen.getByText('Categories')).toBeOnTheScreen();
});

test("focus moves to a sheet's title once the sheet is open", async () => {
  await openDestinationSheet();
  act(() => screen.UNSAFE_getByType(BottomSheetModal.type).props.onChange(0));
  const [target, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([target.props.children, eventType]).toEqual([SHEET_TITLE, 'focus']);
});

test('a sheet does not cover the screen that a notification opens', async () => {
  await openDestinationSheet();
  await openScreen('Order', {orderId: ORDER.id});
  expect(screen.queryByText(SHEET_TITLE)).toBeNull();
  expect(screen.getByText('Cash on delivery')).toBeOnTheScreen();
});

test("a field's error is announced", async () => {
  await openScreen('AddressForm');
  await pressButton('Save address');
  expect(getAnnouncements()).toContain('A postcode has 5 digits');
});

test('a quantity is announced when it is changed, and not before', async () => {
  await openScreen('Product', {productId: PRODUCT.id});
  await pressButton('One more: Paracetamol');
  expect(getAnnouncements()).toEqual(['2']);
});

test('the number of search results is announced', async () => {
  await openScreen('Search', {query: 'para'});
  expect(getAnnouncements()).toEqual(['1 product']);
});
