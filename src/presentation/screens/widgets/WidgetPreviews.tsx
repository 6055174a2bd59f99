import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import type { WidgetViewModels } from '../../../core/widgets/WidgetViewModel';
import type { WidgetPalette } from '../../../core/widgets/widgetThemes';
import { buildWidgetViewModels } from '../../../domain/widgets/buildWidgetViewModels';
import { LoadingState } from '../../components/LoadingState';
import { Footnote } from '../../components/Section';
import { useCurrentMinuteMs } from '../../hooks/useClockValue';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { usePlannerDays } from '../planner/usePlannerDays';
import { WidgetPreview } from './WidgetPreview';

const PREVIEW_ORDER = ['PrayerTimes', 'IntervalTasks', 'NextPrayer'] as const;

interface PreviewProps {
  /** The selected theme's, which is drawn before the settings have it. */
  palette: WidgetPalette;
}

function PreviewList({
  viewModels,
  palette,
}: PreviewProps & { viewModels: WidgetViewModels }): ReactElement {
  const { t } = useFormatters();
  return (
    <View className="flex-row flex-wrap gap-3">
      {PREVIEW_ORDER.map((name) => (
        <View
          key={name}
          className={`gap-1 ${name === 'NextPrayer' ? 'w-44' : 'shrink grow basis-80'}`}
        >
          <WidgetPreview viewModel={{ ...viewModels[name], palette }} />
          <Footnote>{t(`widgets.names.${name}`)}</Footnote>
        </View>
      ))}
    </View>
  );
}

export function LocatedPreviews({
  settings,
  palette,
}: PreviewProps & { settings: LocatedSettings }): ReactElement {
  const formatters = useFormatters();
  const nowMs = useCurrentMinuteMs();
  const { date } = useCurrentEvent(settings);
  const plannerDay = usePlannerDays({ start: date, end: date }, settings)?.[0];
  const viewModels =
    plannerDay && buildWidgetViewModels({ settings, formatters }, nowMs, plannerDay);
  return viewModels ? <PreviewList viewModels={viewModels} palette={palette} /> : <LoadingState />;
}

export function NoLocationPreviews({ palette }: PreviewProps): ReactElement {
  const context = { settings: useSettings(), formatters: useFormatters() };
  const viewModels = buildWidgetViewModels(context, useCurrentMinuteMs(), undefined);
  return <PreviewList viewModels={viewModels} palette={palette} />;
}
