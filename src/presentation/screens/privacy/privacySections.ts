import type { privacy } from '../../../core/i18n/en/privacy';

interface PrivacyItem {
  name: keyof typeof privacy.items;
  icon: string;
  /** Absent for an item that applies to both platforms. */
  platform?: 'android' | 'ios';
}

/** Keep in step with PRIVACY.md and the permissions in app.config.ts. */
export const PRIVACY_SECTIONS: { name: keyof typeof privacy.sections; items: PrivacyItem[] }[] = [
  {
    name: 'stored',
    items: [
      { name: 'settings', icon: 'sliders' },
      { name: 'records', icon: 'list-check' },
      { name: 'journal', icon: 'feather' },
      { name: 'recordings', icon: 'file-audio' },
    ],
  },
  {
    name: 'permissions',
    items: [
      { name: 'location', icon: 'location-dot' },
      { name: 'notifications', icon: 'bell' },
      { name: 'alarms', icon: 'volume-high', platform: 'android' },
      { name: 'sensors', icon: 'compass', platform: 'android' },
      { name: 'biometrics', icon: 'fingerprint' },
      { name: 'screenCapture', icon: 'eye-slash', platform: 'android' },
    ],
  },
  {
    name: 'outside',
    items: [
      { name: 'backups', icon: 'file-export' },
      { name: 'widgets', icon: 'mobile-screen' },
      { name: 'androidBackup', icon: 'cloud', platform: 'android' },
      { name: 'iosBackup', icon: 'cloud', platform: 'ios' },
    ],
  },
];
