import { getActiveWidgets, scheduleWidget, Voltra } from '@use-voltra/ios-client';
import { noop } from 'es-toolkit';
import { createURL } from 'expo-linking';
import type { ReactElement } from 'react';
import type { CurveNode, StackNode, TextNode, WidgetNode, WidgetService } from '@/services/widgets';

const ROW_ALIGNMENTS = { start: 'top', center: 'center', end: 'bottom' } as const;
const COLUMN_ALIGNMENTS = { start: 'leading', center: 'center', end: 'trailing' } as const;
/** Swift Charts rounds an axis outward to round numbers, so a range of 0 to 100 fills the chart. */
const CHART_RANGE = 100;

/** Voltra hands text to SwiftUI as Markdown, which would restyle a spot named "*Secret*". */
function escapeMarkdown(text: string): string {
  return text.replace(/[\\`*_~[\]<&]/g, '\\$&');
}

function renderText(
  { text, fontSize, color, isBold, lineCount, countdownEndMs }: TextNode,
  key: number,
): ReactElement {
  const style = { fontSize, color, fontWeight: isBold ? 'bold' : 'normal' } as const;
  if (countdownEndMs === undefined) {
    return (
      <Voltra.Text key={key} style={style} numberOfLines={lineCount}>
        {escapeMarkdown(text)}
      </Voltra.Text>
    );
  }
  // The timer style stops at zero. The relative style would count up again after the wake.
  const textTemplates = JSON.stringify({ running: `${text}{time}` });
  return (
    <Voltra.Timer
      key={key}
      style={style}
      endAtMs={countdownEndMs}
      textStyle="timer"
      showHours
      textTemplates={textTemplates}
    />
  );
}

function renderCurve(
  { values, dotIndex, height, color, fillColor, dotColor }: CurveNode,
  key: number,
): ReactElement {
  const points = values.map((y, index) => ({ x: (index * CHART_RANGE) / (values.length - 1), y }));
  return (
    <Voltra.Chart
      key={key}
      style={{ width: '100%', height }}
      xAxisVisibility="hidden"
      yAxisVisibility="hidden"
      legendVisibility="hidden"
      yScale={{ min: 0, max: CHART_RANGE }}
    >
      <Voltra.AreaMark data={points} color={fillColor} interpolation="monotone" />
      <Voltra.LineMark data={points} color={color} interpolation="monotone" lineWidth={2} />
      <Voltra.PointMark data={points.slice(dotIndex, dotIndex + 1)} color={dotColor} symbolSize={64} />
    </Voltra.Chart>
  );
}

function renderStack(node: StackNode, key: number): ReactElement {
  const { type, children, alignment = 'start', gap = 0, width, height, ...decoration } = node;
  const style = {
    ...decoration,
    width: width === 'fill' ? '100%' : width,
    height: height === 'fill' ? '100%' : height,
  };
  return type === 'row' ? (
    <Voltra.HStack key={key} alignment={ROW_ALIGNMENTS[alignment]} spacing={gap} style={style}>
      {children.map(renderNode)}
    </Voltra.HStack>
  ) : (
    <Voltra.VStack key={key} alignment={COLUMN_ALIGNMENTS[alignment]} spacing={gap} style={style}>
      {children.map(renderNode)}
    </Voltra.VStack>
  );
}

function renderNode(node: WidgetNode, key = 0): ReactElement {
  switch (node.type) {
    case 'text':
      return renderText(node, key);
    case 'curve':
      return renderCurve(node, key);
    case 'spacer':
      return <Voltra.Spacer key={key} minLength={0} />;
    default:
      return renderStack(node, key);
  }
}

export const deviceWidgets: WidgetService = {
  hasTimeline: true,
  hasWidgets: async () => (await getActiveWidgets()).length > 0,
  showFrames: (kind, frames) =>
    scheduleWidget(
      kind,
      frames.map(({ timeMs, path, layouts: { home, rectangular, circular, inline } }) => ({
        date: new Date(timeMs),
        deepLinkUrl: createURL(path),
        variants: {
          [kind === 'combined' ? 'systemMedium' : 'systemSmall']: renderNode(home),
          accessoryRectangular: rectangular && renderNode(rectangular),
          accessoryCircular: circular && renderNode(circular),
          accessoryInline: inline && renderNode(inline),
        },
      })),
    ),
};

/** WidgetKit reads the stored frames, and never calls the app. */
export const registerUpdateListener = noop;
