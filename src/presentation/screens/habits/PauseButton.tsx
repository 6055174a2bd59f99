import { useState, type ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useFormatters } from '../../hooks/useFormatters';
import { PauseSheet } from '../pause/PauseSheet';
import { useUnfinishedPause } from '../pause/useUnfinishedPause';

export function PauseButton(): ReactElement {
  const { t } = useFormatters();
  const period = useUnfinishedPause();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="pause"
        variant={period ? 'tonal' : 'surface'}
        label={t(period ? 'pause.edit' : 'pause.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PauseSheet period={period} onClose={() => setIsOpen(false)} />}
    </>
  );
}
