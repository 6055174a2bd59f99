import { screen } from '@testing-library/react-native';

import { createRamadanSeed } from '../../../../../test/ramadanFixtures';
import { press, renderApp } from '../../../../../test/renderApp';
import { createDefaultSettings } from '../../../../core/settings/createDefaultSettings';

const settings = { ramadanMode: true };
const MID_RAMADAN = '2027-02-19T13:00:00Z';

function queryTimer(name: RegExp) {
  return screen.queryByRole('timer', { name });
}

describe('notices', () => {
  it('turns the mode on from the suggestion', async () => {
    await renderApp({ now: MID_RAMADAN });
    await press('Turn on Ramadan mode');
    expect(await screen.findByText('Day 12 of Ramadan')).toBeOnTheScreen();
  });

  it('dismisses the suggestion for that year only', async () => {
    const { setNow } = await renderApp({ now: MID_RAMADAN });
    await press('Dismiss');
    await setNow('2027-03-01T12:00:00Z');
    expect(screen.queryByText('Turn on Ramadan mode')).toBeNull();
    await setNow('2028-02-10T12:00:00Z');
    expect(screen.getByText('Turn on Ramadan mode')).toBeOnTheScreen();
  });

  it('offers to turn the mode off after Eid', async () => {
    await renderApp({ now: '2027-03-10T12:00:00Z', settings });
    await press('Turn off Ramadan mode');
    expect(screen.queryByText('Suhoor ends')).toBeNull();
  });
});

describe('countdown', () => {
  it("counts to iftar, and after Maghrib to the next day's suhoor", async () => {
    const { setNow } = await renderApp({ now: MID_RAMADAN, settings });
    expect(queryTimer(/^Iftar in 4 h/)).toBeOnTheScreen();
    await setNow('2027-02-19T18:00:00Z');
    expect(screen.getByText('Day 13 of Ramadan')).toBeOnTheScreen();
    expect(queryTimer(/^Suhoor ends in 11 h/)).toBeOnTheScreen();
  });

  it('shows the calculated time only where an offset shortens the fast', async () => {
    const offsets = { ...createDefaultSettings().offsets, fajr: -5, maghrib: -3 };
    await renderApp({ now: '2027-01-10T13:00:00Z', settings: { ...settings, offsets } });
    expect(screen.getByText(/^Calculated/)).toHaveTextContent('Calculated: 16:13');
  });

  it('logs the fast just ended after iftar', async () => {
    await renderApp({ now: '2027-02-19T18:00:00Z', settings });
    await press(/^Log your fast/);
    await press(/^Fasted/, 'radio');
    expect(await screen.findByRole('button', { name: 'Fasted, Today · Day 12' })).toBeOnTheScreen();
  });
});

describe('status row', () => {
  it('stays on the last fast until Fajr', async () => {
    const { setNow } = await renderApp({ now: '2027-02-20T04:00:00Z', settings });
    expect(screen.getByText('Yesterday · Day 12')).toBeOnTheScreen();
    await setNow('2027-02-20T06:00:00Z');
    expect(screen.getByText('Today · Day 13')).toBeOnTheScreen();
  });

  it("logs Ramadan's last fast after midnight", async () => {
    await renderApp({ now: '2027-03-09T00:30:00Z', settings });
    await press(/^Log your fast/);
    await press(/^Fasted/, 'radio');
    expect(
      await screen.findByRole('button', { name: 'Fasted, Yesterday · Day 29' }),
    ).toBeOnTheScreen();
  });
});

it.each([
  ['2027-01-11T12:00', 'Ramadan begins in 28 days'],
  ['2027-02-06T22:00', 'Ramadan may begin tonight'],
  ['2027-02-07T03:00', 'Ramadan may begin today'],
  ['2027-03-08T22:00', 'Tomorrow may be Eid'],
  ['2027-03-09T03:00', 'Today may be Eid'],
  ['2027-03-09T12:00', 'Eid Mubarak'],
  ['2027-03-09T22:00', 'If you’re fasting'],
  ['2027-03-10T12:00', 'If you’re fasting'],
  ['2027-05-17T12:00', 'Eid Mubarak'],
])('at %s, the title is %s', async (dateTime, name) => {
  await renderApp({ now: `${dateTime}:00Z`, settings });
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

describe('moon sighting', () => {
  it("starts Ramadan from an answer on the evening of 29 Sha'ban", async () => {
    await renderApp({ now: '2027-02-06T19:00:00Z', settings });
    expect(queryTimer(/^If you fast/)).toBeOnTheScreen();
    await press('Yes, the first fast is Sun 7 Feb', 'radio');
    expect(screen.getByText('Day 1 of Ramadan')).toBeOnTheScreen();
  });

  it('adds a 30th day, on which Today does not announce Eid', async () => {
    const { setNow } = await renderApp({ now: '2027-03-08T19:00:00Z', settings });
    await press('No, Eid is Wed 10 Mar', 'radio');
    await setNow('2027-03-09T12:00:00Z');
    expect(screen.getByText('Day 30 of Ramadan')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Eid al-Fitr, Tomorrow' })).toBeOnTheScreen();
  });

  it('shows no countdown once the user says that Ramadan has ended', async () => {
    await renderApp({ now: '2027-03-08T19:00:00Z', settings });
    await press('Yes, Eid is Tue 9 Mar', 'radio');
    expect(screen.getByText('Eid Mubarak')).toBeOnTheScreen();
    expect(queryTimer(/suhoor/i)).toBeNull();
  });

  it('matches the Hijri date to the sighting without moving the fasts', async () => {
    const seed = createRamadanSeed({ answers: { '2027-03-08': false } });
    const { setNow } = await renderApp({ now: '2027-03-09T12:00:00Z', settings, seed });
    await press('Match the Hijri date');
    expect(screen.getByText('Day 30 of Ramadan')).toBeOnTheScreen();
    await setNow('2027-03-10T12:00:00Z');
    expect(screen.getByText(/10 March 2027 · 1\sShawwal/)).toBeOnTheScreen();
  });
});
