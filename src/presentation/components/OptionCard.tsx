import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from './Badge';
import { CheckCircle } from './CheckCircle';
import { getRowLabel, RowContent, type RowContentProps } from './ListRow';

interface OptionCardProps extends RowContentProps {
  isSelected: boolean;
  onSelect: () => void;
  badge?: string;
}

/** One of several mutually exclusive choices. */
export function OptionCard({
  isSelected,
  onSelect,
  badge,
  ...content
}: OptionCardProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={badge ? `${getRowLabel(content)}, ${badge}` : getRowLabel(content)}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      className={`min-h-14 justify-center gap-1.5 rounded-control border px-4 py-3 active:opacity-70 ${isSelected ? 'border-primary bg-primary-container' : 'border-border bg-surface'}`}
    >
      {badge && <Badge label={badge} tone="accent" />}
      <View className="flex-row items-center gap-3">
        <RowContent {...content} />
        <CheckCircle isChecked={isSelected} />
      </View>
    </Pressable>
  );
}
