import {store} from '../../redux/store';
import {signedOut} from '../../session/sessionSlice';
import {showToast} from '../../toasts/toasts';
import {addToCart, fillCart} from '../cartActions';
import {product, quantities} from './fixtures';

jest.mock('../../toasts/toasts');

const held = () => quantities(store.getState().cart.lines);

beforeEach(() => {
  store.dispatch(signedOut());
  showToast.mockClear();
});

test.each([
  [{availableQty: 2}, 2, 'Only 2 available'],
  [{availableQty: 0}, 0, 'Out of stock'],
  [{active: false}, 0, 'No longer sold'],
  [{availableQty: 20}, 20, 'An order takes at most 20 of each product'],
  [{availableQty: null}, 20, 'An order takes at most 20 of each product'],
])('adding 21 of %j adds %i and says why', (fields, added, text) => {
  expect(addToCart(product('a', fields), 21)).toBe(added);
  expect(held().a ?? 0).toBe(added);
  expect(showToast.mock.calls).toEqual([[{text}]]);
});

test('a full cart takes more of what it has, and nothing new', () => {
  fillCart(Array.from({length: 100}, (_, index) => ({product: product(`p${index}`), qty: 1})));
  expect([addToCart(product('p0'), 1), addToCart(product('new'), 1)]).toEqual([1, 0]);
  expect(showToast.mock.calls).toEqual([[{text: 'A cart holds at most 100 different products'}]]);
});

test('reordering fills what it can, lowers nothing and doubles nothing', () => {
  addToCart(product('a'), 5);
  const order = [
    product('a'),
    product('b'),
    product('c', {availableQty: 1}),
    product('d', {active: false}),
  ].map(item => ({product: item, qty: 3}));
  fillCart(order);
  expect(fillCart(order)).toEqual([5, 3, 1, 0]);
  expect(held()).toEqual({a: 5, b: 3, c: 1});
});
