// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import './global.css';

import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/navigation/App';
import { registerAlarmRoot } from './src/navigation/registerAlarmRoot';
import { createNativeServices } from './src/platform/createNativeServices';
import { NativeDateTimePicker } from './src/platform/NativeDateTimePicker';
import { registerReminderHandlers } from './src/platform/registerReminderHandlers';
import { registerWidgetHandler } from './src/platform/registerWidgetHandler';

// The screens and the background handlers share these services, and so one repository.
const services = { ...createNativeServices(), DateTimePicker: NativeDateTimePicker };

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services, onReady: hide }));
registerAlarmRoot(services);
registerReminderHandlers(services);
registerWidgetHandler(services);
