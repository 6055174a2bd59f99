import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { calculateMagneticHeading } from '../../core/qibla/calculateMagneticHeading';
import { createNativeHeadingSensor } from '../createNativeHeadingSensor';
import { mockAppState } from './mockAppState';

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

const SENSORS = [Accelerometer, Magnetometer];
const FLAT = { android: [0, 0, 1], ios: [0, 0, -1] };
const TILTED = { android: [0, 0.7071, 0.7071], ios: [0, -0.7071, -0.7071] };

function emitMeasurement(sensor: (typeof SENSORS)[number], [x, y, z]: number[]) {
  jest.mocked(sensor.addListener).mock.calls[0][0]({ x, y, z, timestamp: 1.5 });
}

let emitAppState: ReturnType<typeof mockAppState>;

beforeEach(() => {
  jest.clearAllMocks();
  emitAppState = mockAppState();
});

// The field is 20 µT northward, and 40 µT downward in the north or upward in the south.
it.each([
  ['flat, northern hemisphere', 90, FLAT, [-20, 0, -40]],
  ['flat, southern hemisphere', 270, FLAT, [20, 0, 40]],
  ['tilted 45°, northern hemisphere', 90, TILTED, [-20, -28.284, -28.284]],
  ['tilted 45°, southern hemisphere', 90, TILTED, [-20, 28.284, 28.284]],
  ['tilted 45°, northern hemisphere', 60, TILTED, [-17.321, -21.213, -35.355]],
])('%s: yields a heading of %d°', (_name, expected, accelerations, magneticField) => {
  const listener = jest.fn();
  createNativeHeadingSensor().subscribe(listener);
  emitMeasurement(Accelerometer, accelerations[Platform.OS as 'android' | 'ios']);
  emitMeasurement(Magnetometer, magneticField);
  expect(calculateMagneticHeading(listener.mock.calls[0][0])).toBeCloseTo(expected, 1);
});

it('converts the timestamp to milliseconds', () => {
  const listener = jest.fn();
  createNativeHeadingSensor().subscribe(listener);
  SENSORS.forEach((sensor) => emitMeasurement(sensor, [0, 0, 1]));
  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ timestampMs: 1500 }));
});

it('emits nothing before the first acceleration', () => {
  const listener = jest.fn();
  createNativeHeadingSensor().subscribe(listener);
  emitMeasurement(Magnetometer, [0, 20, -40]);
  expect(listener).not.toHaveBeenCalled();
});

it('requests 20 Hz from both sensors', () => {
  createNativeHeadingSensor().subscribe(jest.fn());
  SENSORS.forEach((sensor) => expect(sensor.setUpdateInterval).toHaveBeenCalledWith(50));
});

it('removes both listeners on unsubscribe', () => {
  createNativeHeadingSensor().subscribe(jest.fn())();
  for (const sensor of SENSORS) {
    expect(jest.mocked(sensor.addListener).mock.results[0].value.remove).toHaveBeenCalledTimes(1);
  }
});

it('replaces both listeners on a return to the foreground', () => {
  createNativeHeadingSensor().subscribe(jest.fn());
  emitAppState('active');
  for (const sensor of SENSORS) {
    const { results } = jest.mocked(sensor.addListener).mock;
    expect(results.map(({ value }) => value.remove.mock.calls.length)).toEqual([1, 0]);
  }
});

it('does not restart after unsubscribe', () => {
  createNativeHeadingSensor().subscribe(jest.fn())();
  emitAppState('active');
  expect(Magnetometer.addListener).toHaveBeenCalledTimes(1);
});

it('is available with both sensors', async () => {
  expect(await createNativeHeadingSensor().isAvailable()).toBe(true);
});

it('is unavailable without a magnetometer', async () => {
  jest.mocked(Magnetometer.isAvailableAsync).mockResolvedValueOnce(false);
  expect(await createNativeHeadingSensor().isAvailable()).toBe(false);
});

it('is unavailable if the library rejects', async () => {
  jest.mocked(Accelerometer.isAvailableAsync).mockRejectedValueOnce(new Error('no sensor service'));
  expect(await createNativeHeadingSensor().isAvailable()).toBe(false);
});
