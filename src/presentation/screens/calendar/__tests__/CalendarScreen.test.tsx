import { screen } from '@testing-library/react-native';

import { pickDateTime, press, renderApp } from '../../../../../test/renderApp';
import { taskCollection } from '../../../../data/collections/planner';

const path = 'calendar';

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

it('moves the grid with hijriAdjust', async () => {
  await renderApp({ path, now: '2027-02-08T12:00:00Z', settings: { hijriAdjust: -1 } });
  expect(screen.getByText('Sha’ban 1448')).toBeOnTheScreen();
  expect(getButton('30, 8 February 2027, Today, First night of Ramadan')).toBeOnTheScreen();
});

it('returns to the current month', async () => {
  await renderApp({ path });
  await press('Next month');
  expect(screen.getByText('Ramadan 1448')).toBeOnTheScreen();
  await press('Back to today');
  expect(screen.getByText('Sha’ban 1448')).toBeOnTheScreen();
});

it.each([
  ['1924-08-01', 'Previous month'],
  ['2077-11-16', 'Next month'],
])('stops navigation at the table date %s', async (date, buttonName) => {
  await renderApp({ path });
  await press('Go to a date');
  await pickDateTime(date);
  expect(screen.getByText('Prayer times are available from 2015 to 2076.')).toBeOnTheScreen();
  await press('Close');
  expect(getButton(buttonName)).toBeDisabled();
});

it("shows a day's prayer times", async () => {
  await renderApp({ path });
  await press(/^2, 10 January/);
  expect(screen.getByLabelText('Maghrib 16:13')).toBeOnTheScreen();
});

it("lists a day's six times in the timetable", async () => {
  await renderApp({ path });
  await press('Times', 'radio');
  expect(getButton(/^2 Sun/)).toHaveTextContent(/10 Jan06:0108:0312:0813:5616:1318:08$/);
});

it('adds an amal to the planner on the evening on which its night begins', async () => {
  const { services } = await renderApp({ path });
  await press(/^First night of Ramadan, Evening of Sun 7 Feb/);
  expect(screen.getByText('Sahih al-Bukhari 37')).toBeOnTheScreen();
  await press('Add to planner, Pray Tarawih');
  expect(await screen.findByText('Added. Open planner')).toBeOnTheScreen();
  expect(await services.repository.load(taskCollection, '2027-02')).toMatchObject([
    { date: '2027-02-07', title: 'Pray Tarawih', category: 'WORSHIP', interval: 'ISHA_FAJR' },
  ]);
});

it('does not offer to plan an event that has passed', async () => {
  await renderApp({ path });
  await press('Events', 'radio');
  await press(/^Ashura/);
  expect(screen.getByText('Fast Ashura')).toBeOnTheScreen();
  expect(screen.queryByText('Add to planner')).toBeNull();
});

it('mentions an event on Today the day before and on the day', async () => {
  const { setNow } = await renderApp({ now: '2027-05-14T12:00:00Z' });
  expect(getButton('Day of Arafah, Tomorrow')).toBeOnTheScreen();
  await setNow('2027-05-15T12:00:00Z');
  expect(getButton('Day of Arafah, Today')).toBeOnTheScreen();
});

it('mentions a night on Today until its Fajr', async () => {
  const { setNow } = await renderApp({ now: '2027-03-08T02:00:00Z' });
  expect(getButton('Last ten nights, Until Fajr')).toBeOnTheScreen();
  await setNow('2027-03-08T06:00:00Z');
  expect(screen.queryByText('Last ten nights')).toBeNull();
});

it('says in the list that an event is today', async () => {
  await renderApp({ path, now: '2027-05-15T12:00:00Z' });
  expect(getButton('Day of Arafah, Sat 15 May 2027 · Today')).toBeOnTheScreen();
});

it('shows only the days of the new month after a change of month in the timetable', async () => {
  await renderApp({ path });
  await press('Times', 'radio');
  await press('Next month');
  expect(getButton(/^29 Mon/)).toHaveTextContent(/8 Mar/);
  expect(screen.queryByRole('button', { name: /^30 / })).toBeNull();
});

it('states the month once in a range that is inside it', async () => {
  await renderApp({ path });
  expect(getButton(/^White days, 21 – 23 Jan 2027/)).toBeOnTheScreen();
});
