import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { createFormatters } from '../domain/i18n/createFormatters';
import { loadStartupData } from '../domain/loadStartupData';
import { ErrorBoundary } from './components/ErrorBoundary';
import { useDisplaySettings } from './hooks/useDisplaySettings';
import { FormattersContext, LanguageContext } from './hooks/useFormatters';
import { useLocalePreferences } from './hooks/useLocalePreferences';
import { ServicesContext, useServices, type AppServices } from './hooks/useServices';
import { useSettings } from './hooks/useSettings';
import { createStore } from './store/createStore';
import { ThemeProvider } from './theme/ThemeProvider';
import { useAppFonts } from './theme/useAppFonts';

/** Supplies the language, formatters and theme that follow from the settings and the device. */
function AppearanceProviders({ children }: { children: ReactNode }): ReactElement {
  const { deviceLocale } = useServices();
  const { theme } = useSettings();
  const settings = useDisplaySettings();
  const localePreferences = useLocalePreferences();
  const formatters = useMemo(
    () => createFormatters({ ...deviceLocale, getPreferences: () => localePreferences }, settings),
    [deviceLocale, localePreferences, settings],
  );
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;
  return (
    <LanguageContext value={formatters.language}>
      <FormattersContext value={formatters}>
        <ThemeProvider colorScheme={colorScheme}>
          <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
          <ErrorBoundary>{children}</ErrorBoundary>
        </ThemeProvider>
      </FormattersContext>
    </LanguageContext>
  );
}

export interface AppProvidersProps {
  services: AppServices;
  /** Called once the first screen has rendered, to hide the splash screen. */
  onReady?: () => void;
  children: ReactNode;
}

/** Everything that a React root needs. Renders nothing until fonts and start-up data are loaded. */
export function AppProviders({ services, onReady, children }: AppProvidersProps): ReactElement {
  const [store] = useState(() => createStore(services.repository));
  const [isDataLoaded, setIsDataLoaded] = useState(false);
  const isReady = useAppFonts() && isDataLoaded;

  useEffect(() => {
    void loadStartupData(services).then(() => setIsDataLoaded(true));
  }, [services]);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <SafeAreaProvider>
          {isReady && <AppearanceProviders>{children}</AppearanceProviders>}
        </SafeAreaProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
