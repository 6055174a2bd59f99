// The library calls these components without React, so React Compiler must not add its hook.
'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  TextWidget,
  type FlexWidgetStyle,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import { listTaskRows } from '../../core/widgets/listTaskRows';
import type { WidgetViewModel } from '../../core/widgets/WidgetViewModel';

const PADDING = 12;
const HEADER_HEIGHT = 26;
const TASK_ROW_HEIGHT = 24;
/** Below this height, the large time does not fit above the strip of times. */
const MIN_STACKED_HEIGHT = 136;
/** A weighted child needs a zero width, or its content would size it. */
const FILL_ROW = { flex: 1, width: 0 };

interface PartProps {
  viewModel: WidgetViewModel;
}

/** The library draws detached views, which are always left to right, so rows mirror themselves. */
function Row({
  viewModel,
  style,
  children,
}: PartProps & { style?: FlexWidgetStyle; children: (ReactElement | false)[] }): ReactElement {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: viewModel.isRtl ? 'flex-end' : 'flex-start',
        ...style,
      }}
    >
      {viewModel.isRtl ? [...children].reverse() : children}
    </FlexWidget>
  );
}

/** The widget is a bitmap of a fixed size, so scaled text would be clipped. */
function Label({
  text,
  maxLines = 1,
  ...style
}: TextWidgetStyle & { text: string; maxLines?: number }): ReactElement {
  return (
    <TextWidget
      text={text}
      style={style}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
    />
  );
}

/** Takes the free width of a row. */
function StartLabel({
  viewModel: { isRtl },
  ...props
}: PartProps & Parameters<typeof Label>[0]): ReactElement {
  return (
    <FlexWidget style={FILL_ROW}>
      <Label {...props} width="match_parent" textAlign={isRtl ? 'right' : 'left'} />
    </FlexWidget>
  );
}

function TimeStrip({ viewModel }: PartProps): ReactElement {
  const { accent, gradientEnd, text, textSecondary } = viewModel.palette;
  return (
    <Row viewModel={viewModel}>
      {viewModel.times.map(({ name, digits, isNext }) => (
        <FlexWidget
          key={name}
          style={{
            ...FILL_ROW,
            alignItems: 'center',
            paddingVertical: 4,
            borderRadius: 10,
            backgroundColor: isNext ? accent : 'rgba(0, 0, 0, 0)',
          }}
        >
          <Label text={name} fontSize={11} color={isNext ? gradientEnd : textSecondary} />
          <Label text={digits} fontSize={13} fontWeight="700" color={isNext ? gradientEnd : text} />
        </FlexWidget>
      ))}
    </Row>
  );
}

function TaskList({ viewModel, height }: PartProps & { height: number }): ReactElement {
  const { accent, text, textSecondary } = viewModel.palette;
  const rowCount = Math.floor((height - 2 * PADDING - HEADER_HEIGHT) / TASK_ROW_HEIGHT);
  const { visibleTasks, overflowLabel } = listTaskRows(viewModel.tasks, Math.max(2, rowCount));
  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      {visibleTasks.map(({ title, startTime, isDone }, index) => (
        <Row key={index} viewModel={viewModel} style={{ height: TASK_ROW_HEIGHT, flexGap: 8 }}>
          <Label text={isDone ? '✓' : '•'} width={12} textAlign="center" color={accent} />
          <StartLabel
            viewModel={viewModel}
            text={title}
            fontSize={14}
            color={isDone ? textSecondary : text}
          />
          <Label text={startTime} color={textSecondary} />
        </Row>
      ))}
      {overflowLabel !== '' && (
        <Row viewModel={viewModel} style={{ height: TASK_ROW_HEIGHT }}>
          {[<Label key="overflow" text={overflowLabel} color={textSecondary} />]}
        </Row>
      )}
    </FlexWidget>
  );
}

/** `height` is the widget's current height in dp. */
export function AndroidWidgetLayout({
  viewModel,
  height,
}: PartProps & { height: number }): ReactElement {
  const { palette, heading, caption, headline, headlinePeriod, times, tasks, message } = viewModel;
  const hasHeadline = headline !== '' && (times.length === 0 || height >= MIN_STACKED_HEIGHT);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: viewModel.url }}
      accessibilityLabel={viewModel.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: PADDING,
        borderRadius: 20,
        backgroundGradient: {
          from: palette.gradientStart,
          to: palette.gradientEnd,
          orientation: 'TOP_BOTTOM',
        },
      }}
    >
      <Row viewModel={viewModel} style={{ height: HEADER_HEIGHT, flexGap: 8 }}>
        <StartLabel
          viewModel={viewModel}
          text={heading}
          fontSize={15}
          fontWeight="600"
          color={palette.accent}
        />
        {caption !== '' && <Label text={caption} color={palette.textSecondary} />}
      </Row>
      {hasHeadline && (
        <Row viewModel={viewModel} style={{ flexGap: 4 }}>
          <Label text={headline} fontSize={30} fontWeight="700" color={palette.text} />
          {headlinePeriod !== '' && <Label text={headlinePeriod} color={palette.text} />}
        </Row>
      )}
      {tasks.length > 0 && <TaskList viewModel={viewModel} height={height} />}
      {headline !== '' && <FlexWidget style={{ flex: 1, height: 0 }} />}
      {times.length > 0 && <TimeStrip viewModel={viewModel} />}
      {message !== '' && (
        <Label
          text={message}
          maxLines={2}
          width="match_parent"
          fontSize={13}
          textAlign={viewModel.isRtl ? 'right' : 'left'}
          color={palette.textSecondary}
        />
      )}
    </FlexWidget>
  );
}
