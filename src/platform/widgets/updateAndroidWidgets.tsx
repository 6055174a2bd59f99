import { requestWidgetUpdate } from 'react-native-android-widget';

import { WIDGET_NAMES, type WidgetTimeline } from '../../core/widgets/WidgetViewModel';
import { AndroidWidgetLayout } from './AndroidWidgetLayout';

export async function updateAndroidWidgets([{ viewModels }]: WidgetTimeline): Promise<void> {
  await Promise.all(
    WIDGET_NAMES.map((widgetName) =>
      requestWidgetUpdate({
        widgetName,
        renderWidget: ({ height }) => (
          <AndroidWidgetLayout viewModel={viewModels[widgetName]} height={height} />
        ),
      }),
    ),
  );
}
