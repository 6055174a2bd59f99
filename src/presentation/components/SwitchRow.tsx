import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { getRowLabel, ROW_CLASS_NAME, RowContent, type RowContentProps } from './ListRow';

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one screen reader stop. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={getRowLabel(content)}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={`${ROW_CLASS_NAME} active:bg-surface-muted`}
    >
      <RowContent {...content} />
      <View
        className={`h-8 w-[52px] justify-center rounded-full border-2 ${value ? 'items-end border-primary bg-primary px-0.5' : 'items-start border-outline bg-surface-muted px-1.5'}`}
      >
        <View
          className={`rounded-full ${value ? 'h-6 w-6 bg-on-primary' : 'h-4 w-4 bg-outline'}`}
        />
      </View>
    </Pressable>
  );
}
