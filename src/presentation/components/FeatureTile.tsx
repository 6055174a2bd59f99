import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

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

/** One cell of the grid on the More tab. */
export function FeatureTile({ icon, title, subtitle, onPress }: FeatureTileProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={getRowLabel({ title, subtitle })}
      onPress={() => onPress()}
      className="grow basis-0 gap-3 rounded-card border border-border bg-surface p-4 active:bg-surface-muted"
    >
      <IconTile icon={icon} />
      <View>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
    </Pressable>
  );
}
