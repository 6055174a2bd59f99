import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormatters } from '../hooks/useFormatters';
import { MAX_HEADER_FONT_SCALE } from '../theme/typography';
import { ErrorScrollView } from './ErrorScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  /** True if `title` is the user's own words. */
  isUserText?: boolean;
  subtitle?: string;
  onClose: () => void;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet with scrolling content. It is open while mounted. */
export function Sheet({
  title,
  isUserText,
  subtitle,
  onClose,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useFormatters();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} position="bottom" onClose={onClose}>
      <View className="shrink rounded-t-sheet bg-surface" style={{ paddingBottom: insets.bottom }}>
        <View className="flex-row items-center gap-3 px-4 pb-3 pt-4">
          <View className="flex-1 ps-1">
            <Text
              role="heading"
              variant="screenTitle"
              isUserText={isUserText}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              numberOfLines={2}
            >
              {title}
            </Text>
            {subtitle && (
              <Text
                variant="caption"
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                color="textSecondary"
              >
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton
            icon="xmark"
            variant="muted"
            label={t('common.actions.close')}
            onPress={onClose}
          />
        </View>
        <ErrorScrollView>{children}</ErrorScrollView>
        {footer && <View className="gap-2 border-t border-border px-4 py-3">{footer}</View>}
      </View>
    </Overlay>
  );
}
