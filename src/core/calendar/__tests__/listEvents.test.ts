import { isDateInRange } from '../../time/isoDate';
import { listDateEvents, listEventMentions, listYearEvents } from '../listEvents';

function listEventIds(date: string, hijriAdjust = 0) {
  return listDateEvents(date, hijriAdjust).map(({ id }) => id);
}

function listMentions(today: string) {
  return listEventMentions(today, 0).map(({ event, date }) => [event.id, date]);
}

describe('event dates in 1448', () => {
  it.each([
    ['newYear', '2026-06-16', '2026-06-16'],
    ['tasua', '2026-06-24', '2026-06-24'],
    ['ashura', '2026-06-25', '2026-06-25'],
    ['rajab', '2026-12-10', '2026-12-10'],
    ['shaban', '2027-01-09', '2027-01-09'],
    ['firstRamadanNight', '2027-02-07', '2027-02-07'],
    ['ramadan', '2027-02-08', '2027-02-08'],
    ['lastTenNights', '2027-02-27', '2027-03-07'],
    ['eidAlFitr', '2027-03-09', '2027-03-09'],
    ['sixOfShawwal', '2027-03-10', '2027-03-10'],
    ['firstTenDays', '2027-05-07', '2027-05-16'],
    ['arafah', '2027-05-15', '2027-05-15'],
    ['eidAlAdha', '2027-05-16', '2027-05-16'],
    ['tashriq', '2027-05-17', '2027-05-19'],
  ])('places %s from %s to %s', (id, start, end) => {
    expect(listYearEvents(1448, 0).find((event) => event.id === id)).toMatchObject({ start, end });
  });

  it('moves an event with hijriAdjust', () => {
    expect(listEventIds('2027-02-08', -1)).toEqual(['firstRamadanNight']);
  });

  it('leaves 13 Dhu al-Hijjah out of the white days', () => {
    expect(listEventIds('2027-05-19')).toEqual(['tashriq']);
    expect(listEventIds('2027-05-20')).toEqual(['whiteDays']);
  });

  it.each(['2027-03-09', '2027-05-16', '2027-05-17', '2027-05-18', '2027-05-19'])(
    'offers no fasting amal on the feast day %s',
    (date) => {
      const amalIds = listYearEvents(1448, 0)
        .filter(({ amalRange }) => isDateInRange(date, amalRange))
        .flatMap(({ amal }) => amal.map(({ id }) => id));
      expect(amalIds).not.toContainEqual(expect.stringMatching(/fast/i));
    },
  );
});

describe('listEventMentions', () => {
  it('mentions an event on the day before and on its day only', () => {
    expect(['2026-12-08', '2026-12-09', '2026-12-10', '2026-12-11'].map(listMentions)).toEqual([
      [],
      [['rajab', '2026-12-10']],
      [['rajab', '2026-12-10']],
      [],
    ]);
  });

  it('mentions an event of several days once', () => {
    expect(listMentions('2027-05-14')).toEqual([
      ['firstTenDays', '2027-05-14'],
      ['arafah', '2027-05-15'],
    ]);
  });
});
