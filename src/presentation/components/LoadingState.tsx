import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { useTheme } from '../theme/ThemeProvider';

const SPINNER_DELAY_MS = 300;

/** Stays blank at first, so that a short read does not flash a spinner. */
export function LoadingState(): ReactElement {
  const { t } = useFormatters();
  const { colors } = useTheme();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className="h-24 items-center justify-center">
      {isSpinnerVisible && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
    </View>
  );
}
