import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Overlay } from '../../components/Overlay';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../theme/ThemeProvider';

export interface ProgressDialogProps {
  titleKey: ParseKeys;
  /** Absent while the amount of work is unknown. */
  fraction?: number;
}

/** It is open while mounted, and cannot be dismissed. */
export function ProgressDialog({ titleKey, fraction }: ProgressDialogProps): ReactElement {
  const title = useFormatters().t(titleKey);
  const { colors } = useTheme();
  return (
    <Overlay label={title} position="center" onClose={() => undefined}>
      <View className="m-6 gap-4 rounded-sheet border border-border bg-surface p-5">
        <View className="flex-row items-center gap-3">
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text role="heading" variant="rowTitle" aria-live="polite" className="flex-1">
            {title}
          </Text>
        </View>
        {fraction !== undefined && <ProgressBar fraction={fraction} label={title} />}
      </View>
    </Overlay>
  );
}
