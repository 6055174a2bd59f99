import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';

import { press, renderApp } from '../../../../../test/renderApp';
import { dhikrCountCollection } from '../../../../data/collections/adhkar';
import { mockAppState } from '../../../../platform/__tests__/mockAppState';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const path = 'adhkar';

async function countDhikr(dhikrId: string) {
  await fireEvent.press(await screen.findByTestId(`dhikr-${dhikrId}`));
}

function findInCard(dhikrId: string, text: string | RegExp) {
  return within(screen.getByTestId(`dhikr-${dhikrId}`)).findByText(text);
}

test.each([
  ['2027-01-11T07:00:00Z', 'Morning'],
  ['2027-01-11T15:00:00Z', 'Evening'],
])('at %s Today links to the %s list', async (now, name) => {
  await renderApp({ now });
  await press(`${name} adhkar`);
  expect(await screen.findByRole('radio', { name })).toBeChecked();
});

test.each(['2027-01-11T13:00:00Z', '2027-01-11T21:00:00Z'])(
  'at %s Today has no link',
  async (now) => {
    await renderApp({ now });
    expect(screen.queryByText(/adhkar/)).toBeNull();
  },
);

test('a finished dhikr is saved, and counts in its own list only', async () => {
  const { restartApp } = await renderApp({ path });
  await countDhikr('openingPraise');
  await restartApp({ path });
  expect(await screen.findByText('Mon 11 Jan · 1 of 26 said')).toBeOnTheScreen();
  await press('Evening', 'radio');
  expect(screen.getByText('Mon 11 Jan · 0 of 24 said')).toBeOnTheScreen();
});

test('a reopened list omits its finished beginning until Show earlier', async () => {
  const { restartApp } = await renderApp({ path });
  await countDhikr('openingPraise');
  await restartApp({ path });
  await screen.findByTestId('dhikr-ayatAlKursi');
  expect(screen.queryByTestId('dhikr-openingPraise')).toBeNull();
  await press('Show earlier (1)');
  expect(await findInCard('openingPraise', '1 of 1')).toBeOnTheScreen();
});

test('takes back one count', async () => {
  await renderApp({ path });
  await countDhikr('ikhlas');
  await countDhikr('ikhlas');
  await press('Take back one count of dhikr 3');
  expect(await findInCard('ikhlas', '1 of 3')).toBeOnTheScreen();
});

test('the evening list after midnight is saved under the previous date', async () => {
  const { services } = await renderApp({ path, now: '2027-02-01T00:30:00Z' });
  await countDhikr('openingPraise');
  expect(await services.repository.load(dhikrCountCollection, '2027-01')).toMatchObject([
    { date: '2027-01-31', session: 'EVENING', count: 1 },
  ]);
});

test('a passage shows its reference and the chosen translation', async () => {
  await renderApp({ path, settings: { translationId: 'en-yusufali' } });
  expect(await screen.findByText(/Quran .2:255., Al-Hakim/)).toBeOnTheScreen();
  expect(await findInCard('ayatAlKursi', /Self-subsisting/)).toBeOnTheScreen();
});

test('hides the transliteration when its switch is off', async () => {
  await renderApp({ path });
  await screen.findByText(/^Alhamdu lillahi wahdah/);
  await press('Text options');
  await press('Transliteration', 'switch');
  await press('Close');
  expect(screen.queryByText(/^Alhamdu lillahi wahdah/)).toBeNull();
});

test('keeps the list when Asr begins, and changes it on return to the foreground', async () => {
  const emitAppState = mockAppState();
  const { setNow } = await renderApp({ path });
  await setNow('2027-01-11T15:00:00Z');
  expect(screen.getByRole('radio', { name: 'Morning' })).toBeChecked();
  await act(() => emitAppState('active'));
  expect(screen.getByRole('radio', { name: 'Evening' })).toBeChecked();
});

test('announces each count to a screen reader', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderApp({ path });
  await countDhikr('ikhlas');
  expect(announce).toHaveBeenLastCalledWith('1 of 3');
});

test('keeps the screen awake', async () => {
  jest.mocked(useKeepAwake).mockClear();
  await renderApp({ path });
  expect(useKeepAwake).toHaveBeenCalled();
});
