export const settings = {
  title: 'Settings',
  sections: {
    prayerTimes: 'Prayer times',
    reminders: 'Reminders',
    display: 'Display',
    data: 'Your data',
    app: 'Bayn',
  },
  preview: 'Today in {{placeName}}',
  previewNeedsLocation: 'Once you set a location, today’s times appear here.',
  suggested: 'Usual in this country',
  method: {
    title: 'Calculation method',
    angles: 'Fajr {{fajrAngle}}° · Isha {{ishaAngle}}°',
    angleAndInterval: 'Fajr {{fajrAngle}}° · Isha {{minutes}} min after Maghrib',
    ramadanInterval: '{{description}}, or {{minutes}} in Ramadan',
    seasonal: 'Fajr and Isha 18°, adjusted by season',
    fajrAngle: 'Fajr angle',
    ishaAngle: 'Isha angle',
    names: {
      MWL: 'Muslim World League',
      ISNA: 'North America (ISNA)',
      EGYPT: 'Egyptian Authority',
      UMM_AL_QURA: 'Umm al-Qura',
      KARACHI: 'University of Karachi',
      SAUDI_ARABIA: 'Saudi Arabia',
      MOONSIGHTING_COMMITTEE: 'Moonsighting Committee',
      TURKEY: 'Türkiye (Diyanet)',
      DUBAI: 'Dubai',
      QATAR: 'Qatar',
      KUWAIT: 'Kuwait',
      SINGAPORE: 'Singapore',
      MALAYSIA: 'Malaysia',
      INDONESIA: 'Indonesia',
      TEHRAN: 'University of Tehran',
      CUSTOM: 'Custom angles',
    },
  },
  asr: {
    title: 'Asr method',
    names: { STANDARD: 'Standard', HANAFI: 'Hanafi' },
    descriptions: {
      STANDARD: 'Earlier Asr: Shafi’i, Maliki and Hanbali',
      HANAFI: 'Later Asr: a shadow of twice the length',
    },
  },
  highLatitude: {
    title: 'High-latitude rule',
    message:
      'Far from the equator, summer nights don’t get fully dark, so Fajr and Isha are estimated. Mosques differ in how.',
    names: {
      WHEN_UNREACHED: 'Only when needed',
      SEVENTH_OF_NIGHT: 'One seventh of the night',
      MIDDLE_OF_NIGHT: 'Middle of the night',
      TWILIGHT_ANGLE: 'Twilight angle',
    },
    descriptions: {
      WHEN_UNREACHED: 'One seventh of the night, only on days without full darkness',
      SEVENTH_OF_NIGHT: 'All year, Isha is within the first seventh and Fajr within the last',
      MIDDLE_OF_NIGHT: 'All year, Isha and Fajr never pass the middle of the night',
      TWILIGHT_ANGLE: 'All year, the limit is a share of the night set by the angle',
    },
  },
  offsets: {
    title: 'Time adjustments',
    none: 'None',
    message:
      'These correct when each prayer’s time begins, to match your local timetable. They are not congregation times.',
    reset: 'Reset all',
    confirmTitle: 'This shortens a fast',
    confirmMessage:
      'A later Fajr or an earlier Maghrib also moves suhoor and iftar. Only do this if your local timetable says so.',
    confirm: 'Save anyway',
  },
  hijri: {
    title: 'Hijri date',
    message:
      'Dates follow the Umm al-Qura calendar. Move them by up to two days to match the moon sighting where you live.',
  },
  theme: {
    title: 'Theme',
    names: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
  },
  language: {
    title: 'Language',
    message: 'Bayn restarts when the language changes.',
    names: { system: 'Same as phone', en: 'English', ar: 'العربية' },
  },
  more: { throughTheYear: 'Through the year' },
};
