import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { deviceStateDocument } from '../data/collections/settings';
import { useDocument } from '../presentation/hooks/useDocument';
import { useIsDocumentUnreadable } from '../presentation/hooks/useHasStorageIssue';
import { STACK_ROUTES } from './routes/stackRoutes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export function RootNavigator(): ReactElement {
  const { hasCompletedOnboarding } = useDocument(deviceStateDocument);
  // An unreadable flag does not mean a first launch. Today explains the failed read.
  const isFlagUnreadable = useIsDocumentUnreadable(deviceStateDocument);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasCompletedOnboarding || isFlagUnreadable ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {Object.entries(STACK_ROUTES).map(([name, { getComponent, options }]) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
          ))}
        </>
      ) : (
        <Stack.Screen
          name="Onboarding"
          getComponent={() =>
            require('../presentation/screens/onboarding/OnboardingScreen').OnboardingScreen
          }
        />
      )}
    </Stack.Navigator>
  );
}
