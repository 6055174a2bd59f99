import type { ReactElement } from 'react';

import { Section } from '../../components/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { Breakdown } from './Breakdown';
import { useZakatInput, type ZakatInputSource } from './useZakatInput';

/** The form's live breakdown. Renders nothing while a field is invalid. */
export function BreakdownSection(source: ZakatInputSource): ReactElement | null {
  const { t } = useFormatters();
  const { input } = useZakatInput(source);
  return (
    input && (
      <Section label={t('zakat.sections.breakdown')}>
        <Breakdown input={input} />
      </Section>
    )
  );
}
