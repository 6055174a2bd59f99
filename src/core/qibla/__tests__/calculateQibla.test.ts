import { Coordinates, Qibla } from 'adhan';
import * as fc from 'fast-check';

import { calculateTurnDegrees, roundBearing } from '../angles';
import { calculateGeomagneticField } from '../calculateGeomagneticField';
import { calculateQibla } from '../calculateQibla';

const LONDON = { latitude: 51.5074, longitude: -0.1278 };
const NEW_YORK = { latitude: 40.7128, longitude: -74.006 };

describe('calculateQibla', () => {
  it('returns 119° and 4,794 km for London', () => {
    expect(calculateQibla(LONDON)).toMatchObject({
      bearingDegrees: expect.closeTo(119, 1),
      distanceKm: expect.closeTo(4794, 0),
    });
  });

  it('returns 58.5° for New York', () => {
    expect(calculateQibla(NEW_YORK).bearingDegrees).toBeCloseTo(58.5, 1);
  });

  it('agrees with the adhan library worldwide', () => {
    const createDegrees = (limit: number) =>
      fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100);
    fc.assert(
      fc.property(createDegrees(90), createDegrees(180), (latitude, longitude) => {
        const expected = Qibla(new Coordinates(latitude, longitude));
        const { bearingDegrees } = calculateQibla({ latitude, longitude });
        expect(Math.abs(calculateTurnDegrees(bearingDegrees, expected))).toBeLessThan(0.1);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('sets isAtKaaba at the Kaaba', () => {
    expect(calculateQibla({ latitude: 21.4225, longitude: 39.8262 })).toMatchObject({
      distanceKm: 0,
      isAtKaaba: true,
    });
  });

  it('rounds a bearing of 359.6° to 0°', () => {
    expect(roundBearing(359.6)).toBe(0);
  });
});

describe('calculateGeomagneticField', () => {
  it('returns a declination of -12.5° in New York', () => {
    const field = calculateGeomagneticField(NEW_YORK, Date.parse('2027-01-10T00:00:00Z'));
    expect(field.declinationDegrees).toBeCloseTo(-12.5, 0);
  });

  it.each(['1970', '2030', '2076'])('stays plausible and logs no warning in %s', (year) => {
    const warn = jest.spyOn(console, 'warn');
    const field = calculateGeomagneticField(NEW_YORK, Date.parse(`${year}-06-01T00:00:00Z`));
    expect(field.declinationDegrees).toBeCloseTo(-12.5, 0);
    expect(warn).not.toHaveBeenCalled();
  });
});
