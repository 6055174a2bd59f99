import { createNativeLocationProvider } from '../createNativeLocationProvider';

const mockLocation = {
  hasLocationServicesEnabled: jest.fn(),
  requestForegroundPermissions: jest.fn(),
  getPosition: jest.fn(),
};

jest.mock('expo-location/next', () => ({
  get Location() {
    return mockLocation;
  },
  LocationProfile: { DEFAULT: 'default' },
  RequestPermissionsAccuracyOption: { REDUCED: 'reduced' },
}));

const NOW_MS = Date.UTC(2027, 0, 11, 12);
const coordinates = { latitude: 51.5, longitude: -0.12 };
const { requestPosition } = createNativeLocationProvider();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.clearAllMocks();
  mockLocation.hasLocationServicesEnabled.mockReturnValue(true);
  mockLocation.requestForegroundPermissions.mockResolvedValue({ granted: true });
  mockLocation.getPosition.mockResolvedValue({ coordinates, timestamp: NOW_MS, altitude: 11 });
});
afterEach(() => jest.useRealTimers());

it('returns the coordinates', async () => {
  expect(await requestPosition()).toEqual({ status: 'FOUND', coordinates });
});

it('requests approximate accuracy', async () => {
  await requestPosition();
  expect(mockLocation.requestForegroundPermissions.mock.calls).toEqual([[{ accuracy: 'reduced' }]]);
});

it('passes the timeout and the cache age in seconds', async () => {
  await requestPosition();
  expect(mockLocation.getPosition.mock.calls).toEqual([
    [{ profile: 'default', maxCachedAge: 1200, timeout: 10 }],
  ]);
});

it('returns DISABLED without a prompt when location services are off', async () => {
  mockLocation.hasLocationServicesEnabled.mockReturnValue(false);
  expect(await requestPosition()).toEqual({ status: 'DISABLED' });
  expect(mockLocation.requestForegroundPermissions).not.toHaveBeenCalled();
});

it('returns DENIED when the permission is refused', async () => {
  mockLocation.requestForegroundPermissions.mockResolvedValue({ granted: false });
  expect(await requestPosition()).toEqual({ status: 'DENIED' });
});

it('returns TIMEOUT when the library has no position', async () => {
  mockLocation.getPosition.mockResolvedValue(null);
  expect(await requestPosition()).toEqual({ status: 'TIMEOUT' });
});

it('returns TIMEOUT for a stale cached position', async () => {
  mockLocation.getPosition.mockResolvedValue({ coordinates, timestamp: NOW_MS - 3_600_000 });
  expect(await requestPosition()).toEqual({ status: 'TIMEOUT' });
});

it('returns TIMEOUT after 10 seconds without a response', async () => {
  mockLocation.getPosition.mockReturnValue(new Promise(() => undefined));
  const handleResult = jest.fn();
  void requestPosition().then(handleResult);
  await jest.advanceTimersByTimeAsync(9999);
  expect(handleResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleResult).toHaveBeenCalledWith({ status: 'TIMEOUT' });
});

it('excludes the permission prompt from the timeout', async () => {
  mockLocation.requestForegroundPermissions.mockReturnValue(
    new Promise((resolve) => setTimeout(() => resolve({ granted: true }), 30_000)),
  );
  const result = requestPosition();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await result).toEqual({ status: 'FOUND', coordinates });
});

it('returns UNAVAILABLE when the library rejects', async () => {
  mockLocation.getPosition.mockRejectedValue(new Error('no provider'));
  expect(await requestPosition()).toEqual({ status: 'UNAVAILABLE' });
});
