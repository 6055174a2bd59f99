import { createNativeDeviceLocale } from '../createNativeDeviceLocale';
import { mockAppState } from './mockAppState';

const mockGetLocales = jest.fn();
const mockGetCalendars = jest.fn();

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => mockGetLocales(),
  getCalendars: () => mockGetCalendars(),
}));

const START_MS = Date.UTC(2027, 0, 11, 12);

function setCalendar(overrides: object): void {
  mockGetCalendars.mockReturnValue([
    { timeZone: 'Europe/Berlin', uses24hourClock: false, firstWeekday: 2, ...overrides },
  ]);
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_MS });
  jest.clearAllMocks();
  setCalendar({});
  mockGetLocales.mockReturnValue([
    { languageCode: 'de', decimalSeparator: ',', currencyCode: 'EUR' },
    { languageCode: 'ar', decimalSeparator: '٫', currencyCode: 'SAR' },
    { languageCode: 'de', decimalSeparator: '.', currencyCode: 'CHF' },
  ]);
});
afterEach(() => jest.useRealTimers());

it('maps the locales and the calendar', () => {
  expect(createNativeDeviceLocale().getPreferences()).toEqual({
    languageCodes: ['de', 'ar'],
    timezone: 'Europe/Berlin',
    uses24HourClock: false,
    firstWeekday: 1,
    decimalSeparator: ',',
    currencyCode: 'EUR',
  });
});

it('uses defaults for null values', () => {
  setCalendar({ timeZone: null, uses24hourClock: null, firstWeekday: null });
  mockGetLocales.mockReturnValue([
    { languageCode: null, decimalSeparator: null, currencyCode: null },
  ]);
  expect(createNativeDeviceLocale().getPreferences()).toEqual({
    languageCodes: [],
    timezone: 'UTC',
    uses24HourClock: true,
    firstWeekday: 1,
    decimalSeparator: '.',
    currencyCode: null,
  });
});

it.each([
  ['Sunday', 1, 7],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
])('converts %s from %i to ISO weekday %i', (_name, firstWeekday, expectedWeekday) => {
  setCalendar({ firstWeekday });
  expect(createNativeDeviceLocale().getPreferences().firstWeekday).toBe(expectedWeekday);
});

it('makes no native call while the cache is valid', () => {
  const deviceLocale = createNativeDeviceLocale();
  deviceLocale.getPreferences();
  deviceLocale.getPreferences();
  expect(mockGetCalendars).toHaveBeenCalledTimes(1);
});

it('returns the same object while the preferences are unchanged', () => {
  const deviceLocale = createNativeDeviceLocale();
  const initialPreferences = deviceLocale.getPreferences();
  jest.advanceTimersByTime(5000);
  expect(deviceLocale.getPreferences()).toBe(initialPreferences);
});

it.each([5000, -5000])('reads a new zone without a subscriber after %i ms', (elapsedMs) => {
  const deviceLocale = createNativeDeviceLocale();
  setCalendar({ timeZone: 'Asia/Riyadh' });
  jest.setSystemTime(START_MS + elapsedMs);
  expect(deviceLocale.getPreferences().timezone).toBe('Asia/Riyadh');
});

it('refreshes before notifying on a return to the foreground', () => {
  const emitAppState = mockAppState();
  const deviceLocale = createNativeDeviceLocale();
  const timezones: string[] = [];
  deviceLocale.subscribe(() => timezones.push(deviceLocale.getPreferences().timezone));
  setCalendar({ timeZone: 'Asia/Riyadh' });
  emitAppState('active');
  expect(timezones).toEqual(['Asia/Riyadh']);
});

it.each([
  [-180, 180],
  [300, -300],
  [0, 0],
])('converts a Date offset of %i to a UTC offset of %i', (dateOffset, expectedOffset) => {
  jest.useRealTimers();
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(dateOffset);
  expect(createNativeDeviceLocale().getUtcOffsetMinutes(START_MS)).toBe(expectedOffset);
});
