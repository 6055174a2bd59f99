import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import {
  listWidgetThemes,
  resolveWidgetTheme,
  WIDGET_PALETTES,
} from '../../../core/widgets/widgetThemes';
import { updateSettings } from '../../../domain/settings/updateSettings';
import { CheckCircle } from '../../components/CheckCircle';
import { Text } from '../../components/Text';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useSettings } from '../../hooks/useSettings';
import { WidgetSurface } from './WidgetSurface';

export function WidgetThemePicker(): ReactElement {
  const { t } = useFormatters();
  const settings = useSettings();
  const saveSettings = useDomainAction(updateSettings);
  const selectedTheme = resolveWidgetTheme(settings);
  const widthClassName = useIsCompactLayout() ? 'w-1/2' : 'w-1/3';
  return (
    <View
      role="radiogroup"
      aria-label={t('widgets.sections.theme')}
      className="-m-1 flex-row flex-wrap"
    >
      {listWidgetThemes(settings.supporter).map((theme) => {
        const palette = WIDGET_PALETTES[theme];
        const isSelected = theme === selectedTheme;
        return (
          <Pressable
            key={theme}
            role="radio"
            aria-label={t(`widgets.themes.${theme}`)}
            aria-checked={isSelected}
            onPress={() => void saveSettings({ widgetTheme: theme })}
            className={`p-1 active:opacity-70 ${widthClassName}`}
          >
            <WidgetSurface palette={palette} className="grow gap-1 border border-border p-2.5">
              <View className="h-5 items-end">
                {isSelected && (
                  <View className="rounded-full bg-surface p-0.5">
                    <CheckCircle isChecked size={20} />
                  </View>
                )}
              </View>
              <Text weight="semibold" style={{ color: palette.text }}>
                {t(`widgets.themes.${theme}`)}
              </Text>
            </WidgetSurface>
          </Pressable>
        );
      })}
    </View>
  );
}
