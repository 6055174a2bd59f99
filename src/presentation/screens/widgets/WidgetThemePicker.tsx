import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import {
  listWidgetThemes,
  WIDGET_PALETTES,
  type WidgetTheme,
} from '../../../core/widgets/widgetThemes';
import { CheckCircle } from '../../components/CheckCircle';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useSettings } from '../../hooks/useSettings';
import { WidgetSurface } from './WidgetSurface';

interface ThemeOptionProps {
  theme: WidgetTheme;
  isSelected: boolean;
  onSelect: (theme: WidgetTheme) => void;
}

function ThemeOption({ theme, isSelected, onSelect }: ThemeOptionProps): ReactElement {
  const name = useFormatters().t(`widgets.themes.${theme}`);
  const palette = WIDGET_PALETTES[theme];
  const widthClassName = useIsCompactLayout() ? 'w-1/2' : 'w-1/3';
  return (
    <Pressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={() => onSelect(theme)}
      className={`p-1 active:opacity-70 ${widthClassName}`}
    >
      <WidgetSurface palette={palette} className="grow p-2.5 pt-9">
        {isSelected && (
          <View className="absolute end-2.5 top-2.5 rounded-full bg-surface p-0.5">
            <CheckCircle isChecked size={20} />
          </View>
        )}
        <Text weight="semibold" style={{ color: palette.text }}>
          {name}
        </Text>
      </WidgetSurface>
    </Pressable>
  );
}

interface WidgetThemePickerProps {
  value: WidgetTheme;
  onChange: (theme: WidgetTheme) => void;
}

export function WidgetThemePicker({ value, onChange }: WidgetThemePickerProps): ReactElement {
  const { t } = useFormatters();
  const { supporter } = useSettings();
  return (
    <View
      role="radiogroup"
      aria-label={t('widgets.sections.theme')}
      className="-m-1 flex-row flex-wrap"
    >
      {listWidgetThemes(supporter).map((theme) => (
        <ThemeOption key={theme} theme={theme} isSelected={theme === value} onSelect={onChange} />
      ))}
    </View>
  );
}
