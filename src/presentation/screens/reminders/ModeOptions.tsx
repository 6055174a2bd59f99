import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReminderMode } from '../../../core/reminders/prayerReminderSchema';
import { OptionCard } from '../../components/OptionCard';
import { useFormatters } from '../../hooks/useFormatters';

const MODE_ICONS: Record<ReminderMode, string> = {
  OFF: 'bell-slash',
  GENTLE: 'bell',
  ADHAN: 'mosque',
};

interface ModeOptionsProps {
  modes: readonly ReminderMode[];
  value: ReminderMode;
  onChange: (mode: ReminderMode) => void;
}

export function ModeOptions({ modes, value, onChange }: ModeOptionsProps): ReactElement {
  const { t } = useFormatters();
  return (
    <View className="gap-2">
      {modes.map((mode) => (
        <OptionCard
          key={mode}
          icon={MODE_ICONS[mode]}
          title={t(`reminders.modes.${mode}.title`)}
          subtitle={t(`reminders.modes.${mode}.description`)}
          isSelected={mode === value}
          onSelect={() => onChange(mode)}
        />
      ))}
    </View>
  );
}
