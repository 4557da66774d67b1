import {expect, test} from 'vitest';
import {mergeCarts} from './cartLines.ts';

const line = (productId, qty) => ({productId, qty});

test('the larger quantity wins, however often the merge runs', () => {
  const guest = [line('A', 3)];
  const merged = mergeCarts([line('A', 1), line('B', 1)], guest);
  expect(merged).toEqual([line('A', 3), line('B', 1)]);
  expect(mergeCarts(merged, guest)).toEqual(merged);
});

test('a merge keeps to 20 units and 100 lines', () => {
  const account = Array.from({length: 99}, (_, index) => line(`p${index}`, 1));
  expect(mergeCarts(account, [line('A', 25), line('B', 1)])).toEqual([...account, line('A', 20)]);
});
