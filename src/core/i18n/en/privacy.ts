export const privacy = {
  title: 'Privacy',
  subtitle: 'What Bayn stores and why',
  headline: 'Your data stays with you',
  summary: 'Bayn has no account, server, ads or tracking, and never connects to the internet.',
  androidProof: 'You can check: Bayn doesn’t have Android’s internet permission.',
  iosProof: 'You can check: Bayn shows no network activity in iOS’s App Privacy Report.',
  sections: {
    stored: 'Stored on this phone',
    permissions: 'Permissions',
    outside: 'Outside the app',
  },
  items: {
    settings: {
      title: 'Location and settings',
      text: 'Your current and recent places, calculation method and preferences.',
    },
    records: {
      title: 'Your records',
      text: 'Prayers, plans, habits, pauses, reading, adhkar, fasts and zakat estimates.',
    },
    journal: {
      title: 'Your journal',
      text: 'The optional lock guards it inside Bayn. It adds no encryption to your phone’s own.',
    },
    recordings: { title: 'Adhan recordings', text: 'Copies of the audio files you chose.' },
    location: {
      title: 'Approximate location',
      text: 'Read only when you ask, for prayer times and the Qibla. You can choose a city instead.',
    },
    notifications: {
      title: 'Notifications',
      text: 'For the reminders you turn on. They are scheduled on this phone.',
    },
    alarms: {
      title: 'Alarms and audio',
      text: 'To vibrate and play the Adhan on time, on the lock screen and after a restart.',
    },
    sensors: { title: 'Compass sensors', text: 'To turn the Qibla compass smoothly.' },
    biometrics: {
      title: 'Fingerprint or face',
      text: 'For the journal lock. Your phone tells Bayn only whether it matched.',
    },
    screenCapture: {
      title: 'Screen capture',
      text: 'To keep a locked journal out of screenshots and recent apps.',
    },
    backups: {
      title: 'Backups you export',
      text: 'They aren’t encrypted, and go only where you send them.',
    },
    widgets: {
      title: 'Widgets and reminders',
      text: 'Anyone who sees your screen can read the times, place and tasks they show.',
    },
    androidBackup: {
      title: 'Phone backups',
      text: 'Bayn is left out of Android’s cloud backup and phone-to-phone transfer.',
    },
    iosBackup: {
      title: 'Phone backups',
      text: 'Your records are left out of iCloud backups. Adhan recordings and what widgets show may be included.',
    },
  },
  manageData: 'Export or erase your data',
};
