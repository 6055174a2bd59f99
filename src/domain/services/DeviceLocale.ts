export interface LocalePreferences {
  /** ISO 639 codes, most preferred first. */
  languageCodes: string[];
  /** IANA identifier. */
  timezone: string;
  uses24HourClock: boolean;
  /** ISO weekday: Monday is 1 and Sunday is 7. */
  firstWeekday: number;
  decimalSeparator: string;
  /** ISO 4217 code, or null if the device reports none. */
  currencyCode: string | null;
}

export interface DeviceLocale {
  /** Returns the same object until a preference changes. Cheap enough to call on every render. */
  getPreferences(): LocalePreferences;
  /** The operating system's offset from UTC at `instantMs`; positive east of Greenwich. */
  getUtcOffsetMinutes(instantMs: number): number;
  /** Calls `listener` when the preferences may have changed. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
