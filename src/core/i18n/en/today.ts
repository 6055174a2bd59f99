export const today = {
  openDayTimes: '{{month}} {{day}}. See times for any day',
  changeLocation: 'Location: {{placeName}}',
  changeMethod: 'Calculation method: {{method}}',
  countdown: {
    startsIn: '{{name}} in',
    fajrEndsIn: 'Fajr ends in',
    at: 'at {{time}}',
  },
  markPrayed: 'Mark {{name}} as prayed',
  markedPrayed: '{{name}} prayed',
  notBegun: '{{name}} begins at {{time}}.',
  estimated: 'estimated',
  estimatedNote: '* Estimated: the sun doesn’t reach the usual position on this day.',
  timezoneNote: 'Times are in {{timezone}} time ({{utcOffset}}).',
  dayTimes: {
    title: 'Prayer times',
    previousDay: 'Previous day',
    nextDay: 'Next day',
    chooseDate: 'Choose a date',
    markHint: 'Tap a prayer to mark it.',
  },
  notices: {
    showMore_one: '{{count}} more notice',
    showMore_other: '{{count}} more notices',
    showFewer: 'Show fewer',
    timezoneChanged:
      'Your phone’s time zone has changed, and these times are still for {{placeName}}.',
    updateLocation: 'Update location',
    STARTS:
      'From today the night doesn’t get fully dark here, so Fajr or Isha is estimated and has moved a lot.',
    ENDS: 'From today the night gets fully dark here again, so Fajr or Isha is no longer estimated and has moved a lot.',
    openHighLatitude: 'See other rules',
  },
  intention: {
    title: 'Today’s intention',
    prompt: 'What do you intend for today?',
    field: 'Your intention',
    placeholder: 'For example: listen fully before I answer.',
    removed: 'Intention removed.',
    tooLong: 'Please keep it to 300 characters.',
  },
};
