export const onboarding = {
  step: 'Step {{step}} of {{stepCount}}',
  welcome: {
    title: 'Your day, between the prayers',
    message:
      'Bayn needs to know where you are to work out your prayer times. Your location, like everything else here, stays on this phone.',
    chooseCity: 'Choose a city',
    skip: 'Skip for now',
    importBackup: 'Import a backup',
  },
  city: { title: 'Choose your city' },
  method: {
    title: 'How should times be calculated?',
    message: 'Choose what your local mosque uses. You can change this any time in Settings.',
  },
  reminders: {
    title: 'How should Bayn remind you?',
    message:
      'Your phone will ask for permission next. You can set each prayer separately in Settings.',
    soundTitle: 'Add an Adhan recording',
    allow: 'Turn on reminders',
    skip: 'Not now',
  },
};
