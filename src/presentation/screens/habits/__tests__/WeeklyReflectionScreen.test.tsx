import { act, screen } from '@testing-library/react-native';

import { enterText, press, renderApp } from '../../../../../test/renderApp';
import { taskCollection } from '../../../../data/collections/planner';
import { intentionCollection, prayerLogCollection } from '../../../../data/collections/today';

const REFLECTION = 'Quieter mornings';

async function writeReflection(text: string) {
  await press(/^Your reflection, /);
  await enterText('Your reflection', text);
  await press('Save');
}

describe('details of a week', () => {
  beforeEach(() =>
    renderApp({
      path: 'reflection?date=2027-01-06',
      seed({ addRecords, createId }) {
        const timestamp = '2027-01-04T07:00:00.000Z';
        for (const date of ['2027-01-04', '2027-01-10', '2027-01-11']) {
          addRecords(intentionCollection, [{ id: createId(), date, text: `Intention ${date}` }]);
          addRecords(prayerLogCollection, [
            { id: createId(), date, prayer: 'FAJR', prayed: true, loggedAt: timestamp },
            { id: createId(), date, prayer: 'ASR', prayed: false, loggedAt: timestamp },
          ]);
          addRecords(taskCollection, [
            {
              id: createId(),
              date,
              title: 'Report',
              category: 'WORK',
              interval: 'DHUHR_ASR',
              durationMin: 45,
              done: false,
              createdAt: timestamp,
            },
          ]);
        }
      },
    }),
  );

  it('lists only its own intentions', async () => {
    expect(await screen.findAllByText(/^Intention 2027/)).toHaveLength(2);
  });

  it('sums the planned time', async () => {
    expect(await screen.findByText('1 h 30 min')).toBeOnTheScreen();
  });

  it('counts marked prayers only', async () => {
    expect(await screen.findByLabelText('Fajr 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Asr 0')).toBeOnTheScreen();
  });
});

describe('reflection text', () => {
  it('belongs to the week in which it was written', async () => {
    await renderApp({ path: 'reflection' });
    await press('Previous week');
    await writeReflection(REFLECTION);
    await press('Next week');
    expect(screen.queryByText(REFLECTION)).toBeNull();
    await press('Previous week');
    expect(await screen.findByText(REFLECTION)).toBeOnTheScreen();
  });

  it('stays visible when the first weekday changes', async () => {
    const { services } = await renderApp({ path: 'reflection' });
    await writeReflection(REFLECTION);
    await act(() => services.deviceLocale.setPreferences({ firstWeekday: 6 }));
    expect(await screen.findByText('9 Jan – 15 Jan')).toBeOnTheScreen();
    expect(screen.getByText(REFLECTION)).toBeOnTheScreen();
  });

  it('keeps a draft when a new week and month begin', async () => {
    const { setNow } = await renderApp({ path: 'reflection', now: '2027-01-31T23:58:00Z' });
    await press(/^Your reflection, /);
    await enterText('Your reflection', REFLECTION);
    await setNow('2027-02-01T00:01:00Z');
    await press('Save');
    expect(await screen.findByText(REFLECTION)).toBeOnTheScreen();
    expect(screen.getByText('25 Jan – 31 Jan')).toBeOnTheScreen();
  });

  it('is restored by Undo after it was cleared', async () => {
    await renderApp({ path: 'reflection' });
    await writeReflection(REFLECTION);
    await writeReflection('');
    await press('Undo');
    expect(await screen.findByText(REFLECTION)).toBeOnTheScreen();
  });
});

it.each(['invalid', '2030-01-01', '1999-01-01'])(
  'shows this week for the link date %s',
  async (date) => {
    await renderApp({ path: `reflection?date=${date}` });
    expect(await screen.findByText('11 Jan – 17 Jan')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  },
);
