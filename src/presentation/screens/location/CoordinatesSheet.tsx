import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';

import { coordinatesFormSchema } from '../../../core/settings/coordinatesFormSchema';
import type { Coordinates, Location } from '../../../core/settings/settingsSchema';
import { formatTimezoneId } from '../../../core/time/formatTimezone';
import { findTimezone } from '../../../data/content/findTimezone';
import { createCoordinatesLocation } from '../../../domain/location/createLocation';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { PickerField } from '../../components/PickerField';
import { useFormatters } from '../../hooks/useFormatters';
import { TimezoneSheet } from './TimezoneSheet';

// The numeric keypad of iOS has no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface CoordinatesSheetProps {
  onSelect: (location: Location) => void;
  onClose: () => void;
}

export function CoordinatesSheet({ onSelect, onClose }: CoordinatesSheetProps): ReactElement {
  const { t } = useFormatters();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(coordinatesFormSchema),
    defaultValues: { latitude: '', longitude: '' },
  });
  const [chosenTimezone, setChosenTimezone] = useState<string>();
  const [isChoosingTimezone, setIsChoosingTimezone] = useState(false);
  const typedCoordinates = coordinatesFormSchema.safeParse(useWatch({ control })).data;
  const timezone = chosenTimezone ?? (typedCoordinates && findTimezone(typedCoordinates));

  function selectCoordinates(coordinates: Coordinates): void {
    onClose();
    onSelect(createCoordinatesLocation(coordinates, chosenTimezone ?? findTimezone(coordinates)));
  }

  return (
    <>
      <FormSheet
        title={t('location.coordinates.title')}
        submitLabel={t('location.coordinates.submit')}
        isDirty={formState.isDirty}
        onSubmit={() => handleSubmit(selectCoordinates)()}
        onClose={onClose}
      >
        {(['latitude', 'longitude'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`location.coordinates.${name}`)}
            hint={t(`location.coordinates.${name}Hint`)}
            keyboardType={SIGNED_KEYBOARD_TYPE}
          />
        ))}
        <PickerField
          icon="clock"
          label={t('location.timezone.title')}
          placeholder={t('location.timezone.placeholder')}
          valueText={timezone && formatTimezoneId(timezone)}
          onPress={() => setIsChoosingTimezone(true)}
        />
      </FormSheet>
      {isChoosingTimezone && (
        <TimezoneSheet
          currentTimezone={timezone}
          onSelect={setChosenTimezone}
          onClose={() => setIsChoosingTimezone(false)}
        />
      )}
    </>
  );
}
