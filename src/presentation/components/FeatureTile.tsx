import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { getRowLabel } from './ListRow';
import { Text } from './Text';

interface FeatureTileProps {
  icon: IconSource;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** One cell of the grid on the More tab. With large text it is a full-width row. */
export function FeatureTile({ icon, title, subtitle, onPress }: FeatureTileProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <Pressable
      role="button"
      aria-label={getRowLabel({ title, subtitle })}
      onPress={() => onPress()}
      className={`gap-3 rounded-card border border-border bg-surface p-4 active:bg-surface-muted ${isCompact ? 'flex-row items-center' : 'grow basis-0'}`}
    >
      <IconTile icon={icon} />
      <View className="shrink">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
    </Pressable>
  );
}
