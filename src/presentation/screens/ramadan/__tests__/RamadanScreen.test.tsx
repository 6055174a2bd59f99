import { screen } from '@testing-library/react-native';

import { createRamadanSeed } from '../../../../../test/ramadanFixtures';
import { enterText, pickDateTime, press, renderApp } from '../../../../../test/renderApp';
import { settingsDocument } from '../../../../data/collections/settings';

const path = 'ramadan';
const now = '2027-03-20T12:00:00Z';

it.each([
  ['2027-01-11', 'Expected in 28 days'],
  ['2027-02-07', 'Expected tomorrow'],
  ['2027-02-10', 'Day 3'],
  ['2027-03-09', 'Eid Mubarak'],
])('on %s, the row in More reads %s', async (date, subtitle) => {
  await renderApp({ path: 'more', now: `${date}T12:00:00Z` });
  expect(screen.getByRole('button', { name: `Ramadan, ${subtitle}` })).toBeOnTheScreen();
});

describe('grid', () => {
  it('logs a 30th fast in a month of 29 days', async () => {
    await renderApp({ path, now });
    await press('Fasting log', 'radio');
    await press(/^Day 30, 9 Mar, Eid/);
    await press(/^Fasted/, 'radio');
    expect(await screen.findByText('Wednesday 10 March 2027')).toBeOnTheScreen();
  });

  it('keeps showing a log that hijriAdjust moves out of Ramadan', async () => {
    const seed = createRamadanSeed({ statuses: { '2027-02-08': 'FASTED' } });
    await renderApp({ path, now, seed, settings: { hijriAdjust: -1 } });
    await press('Fasting log', 'radio');
    expect(
      screen.getByRole('button', { name: 'Monday 8 February 2027, Fasted' }),
    ).toBeOnTheScreen();
  });

  it("adds an earlier year's day to the makeup count", async () => {
    await renderApp({ path, now });
    await press('Fasting log', 'radio');
    await press('Previous year');
    await press(/^Day 3,/);
    await press(/^Not fasted, to make up/, 'radio');
    await press('Overview', 'radio');
    expect(await screen.findByText('1 day to make up')).toBeOnTheScreen();
  });

  it('does not offer Fasted for a future day', async () => {
    await renderApp({ path });
    await press('Fasting log', 'radio');
    await press(/^Day 3,/);
    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.queryByRole('radio', { name: /^Fasted/ })).toBeNull();
  });
});

describe('makeup fasts', () => {
  const seed = createRamadanSeed({ statuses: { '2027-02-10': 'MISSED' } });

  it('asks for the days owed at a count of 0', async () => {
    await renderApp({ path, now });
    await press('Log a makeup fast');
    await press('Save');
    expect(await screen.findByText('Enter a whole number of days.')).toBeOnTheScreen();
    await enterText('Days owed, including this one', '3');
    await press('Save');
    expect(await screen.findByText('2 days to make up')).toBeOnTheScreen();
  });

  it('rejects Eid as the date', async () => {
    await renderApp({ path, now, seed });
    await press('Log a makeup fast');
    await press(/^Day you fasted/);
    await pickDateTime('2027-03-09');
    await press('Save');
    expect(await screen.findByText(/^That day is an Eid/)).toBeOnTheScreen();
  });

  it('restores a deleted makeup fast with undo', async () => {
    await renderApp({ path, now, seed });
    await press('Log a makeup fast');
    await press('Save');
    await press('Makeup fasts, 1 day');
    await press('Delete the makeup fast of 20 March 2027');
    expect(screen.getByText('1 day to make up')).toBeOnTheScreen();
    await press('Undo');
    expect(screen.getByText('Nothing to make up')).toBeOnTheScreen();
  });

  it('counts days owed from before', async () => {
    await renderApp({ path, now, seed });
    await press(/^Days owed from before/);
    await enterText('Number of days', '10');
    await press('Save');
    expect(await screen.findByText('11 days to make up')).toBeOnTheScreen();
  });
});

it('sets the suhoor alarm', async () => {
  const { services } = await renderApp({ path });
  await press(/^Ramadan mode/, 'switch');
  await press(/^Suhoor alarm/, 'switch');
  await press('Increase Minutes before Fajr');
  expect(await services.repository.load(settingsDocument)).toMatchObject({
    ramadanMode: true,
    suhoorAlarmMinutes: 50,
  });
});
