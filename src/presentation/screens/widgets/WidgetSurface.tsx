import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { WidgetPalette } from '../../../core/widgets/widgetThemes';
import { Text, type TextProps } from '../../components/Text';

/** A theme's gradient, with a widget's rounded corners. The border separates it from a like background. */
export function WidgetSurface({
  palette,
  className,
  children,
  ...props
}: ViewProps & { palette: WidgetPalette; className: string; children: ReactNode }): ReactElement {
  return (
    <View
      {...props}
      className={`overflow-hidden rounded-card border border-border ${className}`}
      style={{ backgroundColor: palette.gradientStart }}
    >
      <LinearGradient
        colors={[palette.gradientStart, palette.gradientEnd]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

/** Keeps its size at every font scale, as the text of the real widgets does. */
export function WidgetText({
  color,
  ...props
}: Omit<TextProps, 'color'> & { color: string }): ReactElement {
  return <Text numberOfLines={1} maxFontSizeMultiplier={1} {...props} style={{ color }} />;
}
