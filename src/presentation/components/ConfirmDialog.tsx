import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** It is open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useFormatters();
  return (
    <Overlay label={title} position="center" onClose={onCancel}>
      <View className="m-6 shrink rounded-sheet border border-border bg-surface">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 p-5">
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
          <Text color="textSecondary" className="pb-3">
            {message}
          </Text>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
          <Button
            variant="tonal"
            label={cancelLabel ?? t('common.actions.cancel')}
            onPress={onCancel}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}

export function DiscardDialog(
  props: Pick<ConfirmDialogProps, 'onConfirm' | 'onCancel'>,
): ReactElement {
  const { t } = useFormatters();
  return (
    <ConfirmDialog
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...props}
    />
  );
}
