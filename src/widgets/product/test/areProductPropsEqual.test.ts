import {at, offer, product} from '../../../features/cart/test/fixtures';
import {areProductPropsEqual} from '../areProductPropsEqual';

const createProps = (productFields = {}, qty = 1) => ({
  product: product('a', {offers: [offer(80_00)], ...productFields}),
  qty,
});

test('a refetched, unchanged product is equal', () => {
  expect(areProductPropsEqual(createProps(), createProps({serverTime: at(5)}))).toBe(true);
});

test('a changed offer is not equal', () => {
  expect(areProductPropsEqual(createProps(), createProps({offers: [offer(70_00)]}))).toBe(false);
});

test('a change to another prop is not equal', () => {
  expect(areProductPropsEqual(createProps(), createProps({}, 2))).toBe(false);
});
