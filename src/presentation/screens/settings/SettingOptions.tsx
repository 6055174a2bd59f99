import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Settings } from '../../../core/settings/settingsSchema';
import { updateSettings } from '../../../domain/settings/updateSettings';
import { OptionCard } from '../../components/OptionCard';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useSettings } from '../../hooks/useSettings';

interface SettingOptionsProps<Field extends keyof Settings> {
  field: Field;
  values: readonly Settings[Field][];
  getOption: (value: Settings[Field]) => {
    title: string;
    subtitle?: string;
    icon?: string;
    badge?: string;
  };
}

/** The choices for one setting. A choice is saved at once. */
export function SettingOptions<Field extends keyof Settings>({
  field,
  values,
  getOption,
}: SettingOptionsProps<Field>): ReactElement {
  const currentValue = useSettings()[field];
  const saveSettings = useDomainAction(updateSettings);
  return (
    <View className="gap-2">
      {values.map((value) => (
        <OptionCard
          key={String(value)}
          {...getOption(value)}
          isSelected={value === currentValue}
          onSelect={() => saveSettings({ [field]: value })}
        />
      ))}
    </View>
  );
}
