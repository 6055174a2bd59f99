import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils';

import type { TimezoneData } from '../../src/core/time/getUtcOffsetMinutes';
import { writeGeneratedFile } from './writeGeneratedFile';

const FIRST_YEAR = 2015;
const LAST_YEAR = 2077;

/** Returns the rules of `timezone` from `FIRST_YEAR` to `LAST_YEAR` in moment-timezone's format. */
function packZone(timezone: string, packedName: string): string {
  const zone = moment.tz.zone(timezone);
  if (zone === null) {
    throw new Error(`moment-timezone has no data for timezone "${timezone}"`);
  }
  const filteredZone = moment.tz.filterYears(zone, FIRST_YEAR, LAST_YEAR);
  return moment.tz.pack({ ...filteredZone, name: packedName, population: 0 });
}

/** Groups the identifiers, links included, whose filtered rules are identical. */
function groupZones(): TimezoneData['zones'] {
  const zonesByRules = new Map<string, TimezoneData['zones'][number]>();
  for (const timezone of moment.tz.names()) {
    const rules = packZone(timezone, 'Unnamed');
    const zone = zonesByRules.get(rules) ?? { names: [], packedZone: packZone(timezone, timezone) };
    zone.names.push(timezone);
    zonesByRules.set(rules, zone);
  }
  return [...zonesByRules.values()];
}

function listSelectableNames(): string[] {
  const names = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));
  return [...new Set([...names, 'UTC'])].sort();
}

export function generateTimezones(): void {
  const data: TimezoneData = { zones: groupZones(), selectableNames: listSelectableNames() };
  writeGeneratedFile('src/core/time/generated/timezones.json', JSON.stringify(data));
}
