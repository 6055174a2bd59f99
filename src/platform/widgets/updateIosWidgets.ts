import { getLocales } from 'expo-localization';
import { createWidget } from 'expo-widgets';

import { isRtlLanguage, resolveLanguage } from '../../core/i18n/languages';
import { listTaskRows } from '../../core/widgets/listTaskRows';
import {
  WIDGET_NAMES,
  type WidgetTimeline,
  type WidgetViewModel,
} from '../../core/widgets/WidgetViewModel';
import { IosWidgetLayout, type IosWidgetProps } from './IosWidgetLayout';

/** The rows that fit on the smallest iPhone. */
const TASK_ROW_COUNTS = { medium: 4, large: 11 };

export function updateIosWidgets(timeline: WidgetTimeline): void {
  // The extension has the app's localizations, so it resolves the system language as the app does.
  const languageCodes = getLocales().flatMap(({ languageCode }) => languageCode ?? []);
  const isSystemRtl = isRtlLanguage(resolveLanguage('system', languageCodes));

  function createProps({ tasks, isRtl, ...viewModel }: WidgetViewModel): IosWidgetProps {
    return {
      ...viewModel,
      isMirrored: isRtl !== isSystemRtl,
      mediumTaskRows: listTaskRows(tasks, TASK_ROW_COUNTS.medium),
      largeTaskRows: listTaskRows(tasks, TASK_ROW_COUNTS.large),
    };
  }

  for (const name of WIDGET_NAMES) {
    // WidgetKit draws its placeholder from the initial props.
    const widget = createWidget(name, IosWidgetLayout, createProps(timeline[0].viewModels[name]));
    widget.updateTimeline(
      timeline.map(({ startMs, viewModels }) => ({
        date: new Date(startMs),
        props: createProps(viewModels[name]),
      })),
    );
  }
}
