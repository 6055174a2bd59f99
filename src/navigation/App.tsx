import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { isRtlLanguage } from '../core/i18n/languages';
import { AppEffects } from '../presentation/AppEffects';
import { AppProviders, type AppProvidersProps } from '../presentation/AppProviders';
import { PortalHost } from '../presentation/components/Portal';
import { SnackbarHost } from '../presentation/components/Snackbar';
import { useFormatters } from '../presentation/hooks/useFormatters';
import { useHasStorageIssue } from '../presentation/hooks/useHasStorageIssue';
import { LibraryPreload } from '../presentation/LibraryPreload';
import { AlarmOverlay } from '../presentation/screens/alarm/AlarmOverlay';
import { NewerVersionScreen } from '../presentation/screens/NewerVersionScreen';
import { useTheme } from '../presentation/theme/ThemeProvider';
import { linking } from './linking';
import { RootNavigator } from './RootNavigator';

function AppContent(): ReactElement {
  const { t, language } = useFormatters();
  const { colorScheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colorScheme, colors]);

  if (useHasStorageIssue('NEWER_VERSION')) return <NewerVersionScreen />;
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      direction={isRtlLanguage(language) ? 'rtl' : 'ltr'}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <SnackbarHost>
        <PortalHost>
          <RootNavigator />
          <AlarmOverlay />
          <AppEffects />
          <LibraryPreload />
        </PortalHost>
      </SnackbarHost>
    </NavigationContainer>
  );
}

export function App(props: Omit<AppProvidersProps, 'children'>): ReactElement {
  return (
    <GestureHandlerRootView>
      <AppProviders {...props}>
        <AppContent />
      </AppProviders>
    </GestureHandlerRootView>
  );
}
