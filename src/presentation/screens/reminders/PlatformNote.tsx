import type { ReactElement } from 'react';

import { Footnote } from '../../components/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';

/** Says how the Adhan behaves on this platform. */
export function PlatformNote(): ReactElement {
  const { t } = useFormatters();
  const { canRunInBackground } = useServices().scheduler;
  return (
    <Footnote>{t(`reminders.platformNote.${canRunInBackground ? 'android' : 'ios'}`)}</Footnote>
  );
}
