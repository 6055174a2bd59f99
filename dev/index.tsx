import '../global.css';

import { registerRootComponent } from 'expo';
import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';

import { App } from '../src/navigation/App';
import type { AppServices } from '../src/presentation/hooks/useServices';
import { createPreviewStorage } from './createPreviewStorage';
import { BrowserDateTimePicker } from './fakes/BrowserDateTimePicker';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { createFakeStorage, type FakeStorage } from './fakes/createFakeStorage';
import { simulateFontScale } from './fakes/simulateFontScale';
import type { PreviewParameters } from './PreviewParameters';

declare global {
  /** Lets browser tests control and inspect the fakes. */
  var previewServices: FakeServices;
  /** With `start=manual`, takes a JSON array of storage entries and returns the start function. */
  var seedPreview: (entriesJson: string) => () => void;
}

const CLOCK_INTERVAL_MS = 1000;

/** Navigation rewrites the URL, so the parameters are kept for the life of the browser tab. */
function readParameters(): PreviewParameters {
  const parameters = {
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...JSON.parse(sessionStorage.getItem('parameters') ?? '{}'),
    ...Object.fromEntries(new URLSearchParams(location.search)),
  };
  sessionStorage.setItem('parameters', JSON.stringify(parameters));
  return parameters;
}

function Preview({ services }: { services: FakeServices & AppServices }): ReactElement {
  const { subscribe, isRtl } = services.layoutDirection;
  // `dir` is a prop of react-native-web, which resolves start and end from it.
  const directionProps = { dir: useSyncExternalStore(subscribe, isRtl) ? 'rtl' : 'ltr' };
  return (
    <View {...directionProps} style={{ flex: 1 }}>
      <App services={services} />
    </View>
  );
}

function renderPreview(parameters: PreviewParameters, storage: FakeStorage): void {
  const services = {
    ...createFakeServices(parameters, storage),
    DateTimePicker: BrowserDateTimePicker,
  };
  globalThis.previewServices = services;
  setInterval(services.clock.notify, CLOCK_INTERVAL_MS);
  registerRootComponent(() => <Preview services={services} />);
}

const parameters = readParameters();
if (parameters.fontScale) simulateFontScale(Number(parameters.fontScale));
if (parameters.start === 'manual') {
  globalThis.seedPreview = (entriesJson) => {
    const storage = createFakeStorage(new Map<string, string>(JSON.parse(entriesJson)));
    return () => renderPreview(parameters, storage);
  };
} else {
  renderPreview(parameters, createPreviewStorage(parameters));
}
