import type { ReactElement } from 'react';

import { intentionFormSchema, MAX_INTENTION_LENGTH } from '../../../core/intention/intentionSchema';
import type { IsoDate } from '../../../core/time/isoDate';
import { saveIntention } from '../../../domain/intention/saveIntention';
import { TextFormSheet } from '../../components/TextFormSheet';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';

interface IntentionSheetProps {
  date: IsoDate;
  initialText: string;
  onClose: () => void;
}

export function IntentionSheet({ date, initialText, onClose }: IntentionSheetProps): ReactElement {
  const { t, formatDate } = useFormatters();
  const saveText = useDomainAction(saveIntention);
  return (
    <TextFormSheet
      title={t('today.intention.title')}
      subtitle={formatDate(date, 'full')}
      label={t('today.intention.field')}
      placeholder={t('today.intention.placeholder')}
      removedMessage={t('today.intention.removed')}
      schema={intentionFormSchema}
      initialText={initialText}
      characterLimit={MAX_INTENTION_LENGTH}
      onSave={(text) => saveText(date, text)}
      onClose={onClose}
    />
  );
}
