import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import { createNativeAudioPlayer } from '../createNativeAudioPlayer';

const mockPlayer = {
  isLoaded: false,
  duration: 0,
  addListener: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  release: jest.fn(),
};
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(async () => undefined),
}));

const uri = 'file:///documents/recordings/a.mp3';

function sendStatus(status: Partial<AudioStatus>) {
  mockPlayer.addListener.mock.calls[0][1](status);
}

async function startPlayback() {
  const playback = createNativeAudioPlayer().play({ uri });
  await jest.advanceTimersByTimeAsync(0);
  return playback;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

it('respects silent mode, and plays in the background on Android only', async () => {
  await startPlayback();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    shouldPlayInBackground: Platform.OS === 'android',
    interruptionMode: 'doNotMix',
  });
  expect(createAudioPlayer).toHaveBeenCalledWith({ uri });
});

it('plays a long recording to its end, and releases the player', async () => {
  const { result } = await startPlayback();
  for (let second = 0; second < 300; second += 1) {
    sendStatus({ playing: true });
    await jest.advanceTimersByTimeAsync(1000);
  }
  sendStatus({ didJustFinish: true });
  expect(await result).toBe('COMPLETED');
  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});

it('reports MUTED when playback does not start', async () => {
  const { result } = await startPlayback();
  await jest.advanceTimersByTimeAsync(5000);
  expect(await result).toBe('MUTED');
});

it('reports FAILED on a player error', async () => {
  const { result } = await startPlayback();
  sendStatus({ error: 'Source error' });
  expect(await result).toBe('FAILED');
});

it('creates no player when stopped before it starts', async () => {
  createNativeAudioPlayer().play('CHIME').stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

it.each([true, false])('canPlay equals isLoaded %s', async (isLoaded) => {
  Object.assign(mockPlayer, { isLoaded, duration: 180 });
  const result = createNativeAudioPlayer().canPlay(uri);
  await jest.advanceTimersByTimeAsync(5000);
  expect(await result).toBe(isLoaded);
});
