import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { IconTile, type Tone } from './IconTile';
import { Text } from './Text';

export const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  tone?: Tone;
  /** True if `title` is the user's own words. */
  isUserText?: boolean;
}

export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  isUserText,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text
          variant="rowTitle"
          color={tone === 'danger' ? 'danger' : 'text'}
          isUserText={isUserText}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}

/** Joins a row's texts into the label that a screen reader announces. */
export function getRowLabel({ title, subtitle }: RowContentProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Replaces the chevron of a pressable row. With `onPress`, it must not be a control itself. */
  trailing?: ReactNode;
}

export function ListRow({ onPress, trailing, ...content }: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View className={ROW_CLASS_NAME}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={getRowLabel(content)}
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:bg-surface-muted`}
    >
      <RowContent {...content} />
      {trailing === undefined ? (
        <Icon source="chevron-right" size={13} color="outline" />
      ) : (
        trailing
      )}
    </Pressable>
  );
}
