import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { loadSurah } from '../../../data/content/loadSurah';
import { ArabicText } from '../../components/ArabicText';
import { useTheme } from '../../theme/ThemeProvider';

export function BasmalaHeader(): ReactElement {
  const { colors } = useTheme();
  const basmala = useMemo(() => loadSurah(1, 'none').ayahs[0]?.arabic ?? '', []);
  return (
    // The last kasra hangs below its line, and the card clips its content.
    <View className="mx-4 mb-1 overflow-hidden rounded-card border border-border px-2 pb-4 pt-1">
      <LinearGradient
        colors={[colors.primaryContainer, colors.surface]}
        style={StyleSheet.absoluteFill}
      />
      <ArabicText isCentered color="primary">
        {basmala}
      </ArabicText>
    </View>
  );
}
