import { useState, type ReactElement } from 'react';

import type { Services } from '../../../domain/services/Services';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useBackupOperation } from './useBackupOperation';

interface ConfirmedActionRowProps {
  /** The group of the dictionary that holds the action's texts. */
  textKey: 'backup.previous' | 'backup.erase';
  icon: string;
  isDestructive?: boolean;
  /** Resolves to false if authentication is refused. */
  action: (services: Services) => Promise<boolean>;
}

export function ConfirmedActionRow({
  textKey,
  icon,
  isDestructive,
  action,
}: ConfirmedActionRowProps): ReactElement {
  const { t } = useFormatters();
  const services = useServices();
  const { progressDialog, runOperation } = useBackupOperation();
  const [isConfirming, setIsConfirming] = useState(false);

  function startAction(): void {
    setIsConfirming(false);
    void runOperation(`${textKey}.progress`, `${textKey}.failed`, async () =>
      (await action(services)) ? `${textKey}.succeeded` : 'backup.notAuthenticated',
    );
  }

  return (
    <>
      <ListRow
        icon={icon}
        tone={isDestructive ? 'danger' : 'primary'}
        title={t(`${textKey}.action`)}
        subtitle={t(`${textKey}.subtitle`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive={isDestructive}
          title={t(`${textKey}.title`)}
          message={t(`${textKey}.message`)}
          confirmLabel={t(`${textKey}.confirm`)}
          onConfirm={startAction}
          onCancel={() => setIsConfirming(false)}
        />
      )}
      {progressDialog}
    </>
  );
}
