import moment from 'moment-timezone/moment-timezone';

/** The content of `generated/timezones.json`. */
export interface TimezoneData {
  /** One entry per distinct set of rules. `packedZone` carries the first of `names`. */
  zones: { names: string[]; packedZone: string }[];
  selectableNames: string[];
}

const unpackedZones = new Map<string, moment.MomentZone>();

function loadTimezoneData(): TimezoneData {
  return require('./generated/timezones.json');
}

function findZoneData(timezone: string): TimezoneData['zones'][number] | undefined {
  return loadTimezoneData().zones.find(({ names }) => names.includes(timezone));
}

function unpackZone(timezone: string): moment.MomentZone | null {
  const zoneData = findZoneData(timezone);
  if (zoneData?.names[0] === undefined) {
    return null;
  }
  moment.tz.add(zoneData.packedZone);
  return moment.tz.zone(zoneData.names[0]);
}

/** Returns the offset of `timezone` at `instantMs`, positive east of Greenwich. */
export function getUtcOffsetMinutes(instantMs: number, timezone: string): number {
  const zone = unpackedZones.get(timezone) ?? unpackZone(timezone);
  if (zone === null) {
    throw new Error(`timezone "${timezone}" is not a known IANA identifier`);
  }
  unpackedZones.set(timezone, zone);
  // moment-timezone counts west as positive. Unary minus would turn 0 into -0.
  return 0 - zone.utcOffset(instantMs);
}

/** Accepts links such as `Asia/Calcutta` and `GMT`. Case-sensitive. */
export function isKnownTimezone(timezone: string): boolean {
  return findZoneData(timezone) !== undefined;
}

/** Returns every country's zones and `UTC`, sorted, without obsolete aliases. */
export function listTimezones(): string[] {
  return [...loadTimezoneData().selectableNames];
}
