import {afterEach, beforeEach, expect, it, vi} from 'vitest';
import {withinPatience} from './withinPatience.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it.each([
  [9999, 'answer'],
  [10_001, 'gave up'],
])('ends a call of %i ms with "%s"', async (ms, expected) => {
  const call = new Promise(resolve => setTimeout(resolve, ms, 'answer'));
  const outcome = withinPatience(call).catch(() => 'gave up');
  await vi.runAllTimersAsync();
  expect(await outcome).toBe(expected);
});
