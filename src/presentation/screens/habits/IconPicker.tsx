import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { HABIT_ICONS, type HabitIcon } from '../../../core/habits/habitSchema';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { useFormatters } from '../../hooks/useFormatters';
import { HABIT_GLYPHS } from './habitGlyphs';

interface IconPickerProps {
  value: HabitIcon;
  onChange: (icon: HabitIcon) => void;
}

export function IconPicker({ value, onChange }: IconPickerProps): ReactElement {
  const { t } = useFormatters();
  const label = t('habits.form.icon');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="-m-0.5 flex-row flex-wrap">
        {HABIT_ICONS.map((icon) => (
          <Pressable
            key={icon}
            role="radio"
            aria-label={t(`habits.icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            className="w-[16.6%] p-0.5 active:opacity-60"
          >
            <View
              className={`h-11 items-center justify-center rounded-control ${icon === value ? 'bg-primary' : 'bg-surface-muted'}`}
            >
              <Icon
                source={HABIT_GLYPHS[icon]}
                size={18}
                color={icon === value ? 'onPrimary' : 'textSecondary'}
              />
            </View>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
