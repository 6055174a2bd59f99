import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A small uppercase label above a group of rows or options. */
export function Section({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2 pt-2">
      <Text role="heading" variant="sectionLabel" color="textSecondary" className="px-1">
        {label}
      </Text>
      {children}
    </View>
  );
}

/** A prominent heading, with an optional text button at its end. */
export function SectionHeader({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}): ReactElement {
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 ps-1">
      <Text role="heading" variant="screenTitle" className="shrink">
        {title}
      </Text>
      {action}
    </View>
  );
}

/** Explanatory text under a group of controls. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" className="px-1">
      {children}
    </Text>
  );
}
