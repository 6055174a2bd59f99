import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { TaskRows } from '../../core/widgets/listTaskRows';
import type { WidgetViewModel } from '../../core/widgets/WidgetViewModel';

export interface IosWidgetProps extends Omit<WidgetViewModel, 'tasks' | 'isRtl'> {
  /** True if the app's language runs against the direction that SwiftUI takes from the system. */
  isMirrored: boolean;
  mediumTaskRows: TaskRows;
  largeTaskRows: TaskRows;
}

/**
 * Babel replaces this function with its source, which the widget extension evaluates. It can refer
 * only to its parameters and to the exports of @expo/ui, under their own names.
 */
export function IosWidgetLayout(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const palette = props.palette;
  const start = props.isMirrored ? 'trailing' : 'leading';
  const rows =
    environment.widgetFamily === 'systemLarge' ? props.largeTaskRows : props.mediumTaskRows;
  // A tinted home screen draws fills and text in one color, so a fill would hide its text.
  const isFullColor = environment.widgetRenderingMode === 'fullColor';
  // iOS 16 has neither content margins nor container backgrounds.
  const hasContainer = environment.widgetContentMargins !== undefined;
  const gradient = {
    type: 'linearGradient' as const,
    colors: [palette.gradientStart, palette.gradientEnd],
    startPoint: { x: 0.5, y: 0 },
    endPoint: { x: 0.5, y: 1 },
  };

  const renderRow = (
    children: (ReactElement | false)[],
    spacing: number,
    key?: number,
  ): ReactElement => {
    const elements = children.filter(Boolean);
    return (
      <HStack key={key} alignment="firstTextBaseline" spacing={spacing}>
        {props.isMirrored ? elements.reverse() : elements}
      </HStack>
    );
  };
  const renderText = (
    text: string,
    size: number,
    color: string,
    isBold?: boolean,
  ): ReactElement | false =>
    text !== '' && (
      <Text
        modifiers={[
          font({ size, weight: isBold ? 'bold' : 'regular' }),
          foregroundStyle(color),
          lineLimit(1),
          minimumScaleFactor(0.8),
        ]}
      >
        {text}
      </Text>
    );

  const header = [
    renderText(props.heading, 15, palette.accent, true),
    <Spacer key="spacer" minLength={0} />,
    renderText(props.caption, 12, palette.textSecondary),
  ];
  const headline = [
    renderText(props.headline, 36, palette.text, true),
    renderText(props.headlinePeriod, 14, palette.text),
  ];
  const timeColumns = props.times.map((time) => {
    const isFilled = time.isNext && isFullColor;
    return (
      <VStack
        key={time.name}
        spacing={1}
        modifiers={[
          frame({ maxWidth: Infinity }),
          padding({ vertical: 5 }),
          background(isFilled ? palette.accent : 'clear'),
          cornerRadius(10),
        ]}
      >
        {renderText(
          time.name,
          11,
          isFilled ? palette.gradientEnd : palette.textSecondary,
          time.isNext,
        )}
        {renderText(time.digits, 14, isFilled ? palette.gradientEnd : palette.text, true)}
      </VStack>
    );
  });
  const taskRows = rows.visibleTasks.map((task, index) => {
    const cells = [
      <Image
        key="status"
        systemName={task.isDone ? 'checkmark.circle.fill' : 'circle'}
        size={12}
        color={palette.accent}
      />,
      renderText(task.title, 14, task.isDone ? palette.textSecondary : palette.text),
      <Spacer key="spacer" minLength={0} />,
      renderText(task.startTime, 12, palette.textSecondary),
    ];
    return renderRow(cells, 8, index);
  });

  return (
    <VStack
      alignment={start}
      spacing={0}
      modifiers={[
        padding({ all: 14 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'top' }),
        hasContainer ? containerBackground(gradient, 'widget') : background(gradient),
        widgetURL(props.url),
        accessibilityElement('ignore'),
        accessibilityLabel(props.accessibilityLabel),
      ]}
    >
      {renderRow(header, 4)}
      {props.headline !== '' && renderRow(headline, 4)}
      {taskRows.length > 0 && (
        <VStack alignment={start} spacing={6} modifiers={[padding({ top: 8 }), privacySensitive()]}>
          {taskRows}
          {renderText(rows.overflowLabel, 12, palette.textSecondary)}
        </VStack>
      )}
      {props.headline !== '' && <Spacer minLength={0} />}
      {timeColumns.length > 0 && renderRow(timeColumns, 0)}
      {props.message !== '' && (
        <Text
          modifiers={[
            font({ size: 13 }),
            foregroundStyle(palette.textSecondary),
            multilineTextAlignment(start),
          ]}
        >
          {props.message}
        </Text>
      )}
    </VStack>
  );
}
