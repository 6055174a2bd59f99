import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { enterText, press, renderApp } from '../../../../../test/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function tapCounter(tapCount: number) {
  const tapArea = await screen.findByTestId('tasbih-tap-area');
  for (let index = 0; index < tapCount; index += 1) await fireEvent.press(tapArea);
}

function expectCount(count: number, target: number) {
  expect(screen.getByTestId('tasbih-tap-area')).toHaveTextContent(
    new RegExp(`\\D${count}of ${target}\\D`),
  );
}

async function selectPhrase(name: RegExp) {
  await press('Choose a phrase');
  await press(name, 'radio');
}

async function addPhrase(label: string) {
  await press('Choose a phrase');
  await press('Add your own phrase');
  await enterText('Phrase', label);
  await press('Save');
}

test('acceptance check 8: 33 taps give count 33 and one pulse, and reset returns to 0', async () => {
  const { services } = await renderApp({ path: 'tasbih' });
  expect(screen.getByRole('radio', { name: '33' })).toBeChecked();
  await tapCounter(33);
  expectCount(33, 33);
  expect(services.hapticFeedback.pulses).toHaveLength(1);
  await press('Reset');
  expectCount(0, 33);
});

test('undoing a reset keeps the taps made since', async () => {
  await renderApp({ path: 'tasbih' });
  await tapCounter(5);
  await press('Reset');
  await tapCounter(2);
  await press('Undo');
  expectCount(7, 33);
});

test('keeps a tap made just before the app closes', async () => {
  const { restartApp } = await renderApp({ path: 'tasbih' });
  await tapCounter(3);
  await restartApp({ path: 'more' });
  expect(await screen.findByText('SubhanAllah · 3')).toBeOnTheScreen();
});

test.each([
  ['a second finger in the tap area', 1, 2],
  ['a finger that rests elsewhere', 9, 1],
])('with %s', async (_title, otherTarget, expectedCount) => {
  await renderApp({ path: 'tasbih' });
  await fireEvent(screen.getByTestId('tasbih-tap-area'), 'touchStart', {
    nativeEvent: { target: 1, touches: [{ target: otherTarget }, { target: 1 }] },
  });
  await tapCounter(1);
  expectCount(expectedCount, 33);
});

test('each phrase keeps its own count and target', async () => {
  await renderApp({ path: 'tasbih' });
  await press('99', 'radio');
  await tapCounter(2);
  await selectPhrase(/^Alhamdulillah/);
  expectCount(0, 33);
  await selectPhrase(/^SubhanAllah,/);
  expectCount(2, 99);
});

test('explains an invalid custom target, and accepts a corrected one', async () => {
  await renderApp({ path: 'tasbih' });
  await press('Custom', 'radio');
  await enterText('Target', '10000');
  await press('Save');
  expect(await screen.findByText('Enter a whole number from 1 to 9,999.')).toBeOnTheScreen();
  await enterText('Target', '٧٠');
  await screen.findByText('From 1 to 9,999');
  await press('Save');
  expect(await screen.findByRole('radio', { name: 'Custom: 70' })).toBeChecked();
});

test('the after-prayer sequence moves to the next phrase after 33', async () => {
  await renderApp({ path: 'tasbih' });
  await selectPhrase(/^After prayer/);
  await tapCounter(34);
  expect(screen.getByText('All praise is for Allah')).toBeOnTheScreen();
  expectCount(1, 33);
});

test('renaming a phrase keeps its count', async () => {
  await renderApp({ path: 'tasbih' });
  await addPhrase('Ya Latif');
  await tapCounter(2);
  await press('Choose a phrase');
  await press('Edit Ya Latif');
  await enterText('Phrase', 'Ya Karim');
  await press('Save');
  expect(await screen.findByText('Ya Karim')).toBeOnTheScreen();
  expectCount(2, 33);
});

test('undoing the deletion of a phrase restores its count', async () => {
  await renderApp({ path: 'tasbih' });
  await addPhrase('Ya Latif');
  await tapCounter(2);
  await press('Choose a phrase');
  await press('Edit Ya Latif');
  await press('Delete');
  expect(await screen.findByText('SubhanAllah')).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByText('Ya Latif')).toBeOnTheScreen();
  expectCount(2, 33);
});

test('keeps the screen awake', async () => {
  jest.mocked(useKeepAwake).mockClear();
  await renderApp({ path: 'tasbih' });
  expect(useKeepAwake).toHaveBeenCalled();
});
