export const widgets = {
  title: 'Widgets',
  rowSubtitle: '{{theme}} theme',
  /** Also shown in the system's widget picker. */
  names: { NextPrayer: 'Next prayer', PrayerTimes: 'Prayer times', IntervalTasks: 'Current tasks' },
  descriptions: {
    NextPrayer: 'The next prayer and its time.',
    PrayerTimes: 'The six times of the day, with the Hijri date.',
    IntervalTasks: 'What you planned for this part of the day.',
  },
  themes: {
    garden: 'Garden',
    night: 'Night',
    dawn: 'Dawn',
    dusk: 'Dusk',
    ocean: 'Ocean',
    desert: 'Desert',
    pearl: 'Pearl',
  },
  openApp: 'Open Bayn',
  expired: 'to bring this up to date',
  noLocation: 'to see your day here',
  followingPrayer: 'Then {{name}} {{time}}',
  until: 'Until {{time}}',
  noTasks: 'Nothing planned for now.',
  hiddenTasks: '{{taskCount}} more',
  doneTask: '{{title}} (done)',
  sections: { theme: 'Theme', preview: 'Preview', instructions: 'Add a widget' },
  instructions: {
    android: 'Touch and hold an empty spot on your home screen, tap Widgets, then choose Bayn.',
    ios: 'Touch and hold your Home Screen, tap Edit or +, then add a widget from Bayn. Open Bayn at least once a week to keep it up to date.',
  },
  privacyNote: 'Anyone who can see your home screen can read the tasks in the widget.',
};
