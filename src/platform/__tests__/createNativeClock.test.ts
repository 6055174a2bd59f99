import { createNativeClock } from '../createNativeClock';
import { mockAppState } from './mockAppState';

const START_MS = Date.UTC(2027, 0, 11, 12, 0, 45);

function subscribeListener() {
  const emitAppState = mockAppState();
  const listener = jest.fn();
  return { emitAppState, listener, unsubscribe: createNativeClock().subscribe(listener) };
}

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => jest.useRealTimers());

it('returns the system time', () => {
  expect(createNativeClock().getNowMs()).toBe(START_MS);
});

it('notifies at each minute boundary', () => {
  const { listener } = subscribeListener();
  jest.advanceTimersByTime(14_999);
  expect(listener).toHaveBeenCalledTimes(0);
  jest.advanceTimersByTime(1);
  expect(listener).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(60_000);
  expect(listener).toHaveBeenCalledTimes(2);
});

it('notifies on the active state only', () => {
  const { emitAppState, listener } = subscribeListener();
  emitAppState('background');
  emitAppState('active');
  expect(listener).toHaveBeenCalledTimes(1);
});

it('realigns to the minute boundary on returning to the foreground', () => {
  const { emitAppState, listener } = subscribeListener();
  jest.setSystemTime(Date.UTC(2027, 0, 14, 8, 30, 58));
  emitAppState('active');
  jest.advanceTimersByTime(2000);
  expect(listener).toHaveBeenCalledTimes(2);
  expect(jest.getTimerCount()).toBe(1);
});

it('stops notifying after unsubscribing', () => {
  const { emitAppState, listener, unsubscribe } = subscribeListener();
  unsubscribe();
  emitAppState('active');
  jest.advanceTimersByTime(120_000);
  expect(listener).not.toHaveBeenCalled();
});
