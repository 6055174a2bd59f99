import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { getAyahCount } from '../../../core/quran/ayahReference';
import { createAyahFormSchema } from '../../../core/quran/createAyahFormSchema';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { useFormatters } from '../../hooks/useFormatters';
import { AdjacentSurahs } from './AdjacentSurahs';

interface GoToSheetProps {
  surah: number;
  onGoTo: (surah: number, ayah?: number) => void;
  onClose: () => void;
}

export function GoToSheet({ surah, onGoTo, onClose }: GoToSheetProps): ReactElement {
  const { t } = useFormatters();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createAyahFormSchema(surah)),
    defaultValues: { ayah: '' },
  });
  const submitAyah = handleSubmit(({ ayah }) => onGoTo(surah, ayah));
  return (
    <FormSheet
      title={t('quran.goTo.title')}
      submitLabel={t('quran.goTo.submit')}
      isDirty={false}
      onSubmit={() => submitAyah()}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        inputMode="numeric"
        enterKeyHint="go"
        control={control}
        name="ayah"
        label={t('quran.goTo.field', { ayahCount: getAyahCount(surah) })}
        onSubmitEditing={() => submitAyah()}
      />
      <AdjacentSurahs surah={surah} onOpenSurah={onGoTo} />
    </FormSheet>
  );
}
