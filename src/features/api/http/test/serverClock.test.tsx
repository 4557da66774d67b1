import {NavigationContext} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';
import {setServerTime, useServerNow} from '../serverClock';

jest.useFakeTimers();

const START = Date.parse('2031-03-01T12:00:00.000Z');
const END = START + 60_000;

const watchUntilEnd = () => {
  setServerTime(START);
  const seen = [];
  const screen = {isFocused: jest.fn(() => true), addListener: jest.fn()};
  renderHook(() => seen.push(useServerNow(() => END)), {
    wrapper: ({children}) => <NavigationContext value={screen}>{children}</NavigationContext>,
  });
  return {seen, screen};
};

test('renders once, at the instant asked for', () => {
  const {seen} = watchUntilEnd();
  act(() => jest.advanceTimersByTime(60_000));
  act(() => jest.advanceTimersByTime(600_000));
  expect(seen).toEqual([START, END]);
});

test('a covered screen waits until it is seen again', () => {
  const {seen, screen} = watchUntilEnd();
  screen.isFocused.mockReturnValueOnce(false);
  act(() => jest.advanceTimersByTime(70_000));
  expect(seen).toEqual([START]);
  act(() => screen.addListener.mock.calls[0][1]());
  expect(seen).toEqual([START, START + 70_000]);
});

test('catches up after the phone slept through the instant', () => {
  const {seen} = watchUntilEnd();
  jest.setSystemTime(Date.now() + 90_000);
  act(() => focusManager.setFocused(true));
  expect(seen).toEqual([START, START + 90_000]);
});

test("follows the server's clock, but not the network's delay", () => {
  const {seen} = watchUntilEnd();
  act(() => setServerTime(START - 800));
  act(() => setServerTime(START - 3_600_000));
  expect(seen).toEqual([START, START - 3_600_000]);
});
