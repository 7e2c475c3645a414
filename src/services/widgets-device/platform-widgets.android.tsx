import { createURL } from 'expo-linking';
import type { ReactElement } from 'react';
import {
  type ColorProp,
  FlexWidget,
  type FlexWidgetStyle,
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';
import {
  type StackNode,
  WIDGET_KINDS,
  type WidgetFrame,
  type WidgetKind,
  type WidgetNode,
  type WidgetService,
} from '@/services/widgets';
import { createCurveSvg } from './curve-svg';

/** The names of the receivers that plugins/with-widgets.ts declares. */
const WIDGET_NAMES: Record<WidgetKind, string> = {
  boat: 'Boat',
  tide: 'Tide',
  wind: 'Wind',
  combined: 'Combined',
};
const ALIGNMENTS = { start: 'flex-start', center: 'center', end: 'flex-end' } as const;
/** iOS rounds a widget itself, and Android only from version 12. */
const CORNER_RADIUS = 22;

/** Along a LinearLayout's direction a weight fills, since `match_parent` would leave no room for later children. */
function toLength(length: StackNode['width'], isAlongParent: boolean): FlexWidgetStyle['width'] {
  if (length !== 'fill') return length ?? 'wrap_content';
  return isAlongParent ? 0 : 'match_parent';
}

function getStackStyle(node: StackNode, parentType?: StackNode['type']): FlexWidgetStyle {
  const { type, alignment = 'start', gap, padding, width, height, backgroundColor, borderRadius } = node;
  const isWeighted =
    (parentType === 'row' && width === 'fill') || (parentType === 'column' && height === 'fill');
  return {
    flexDirection: type,
    alignItems: ALIGNMENTS[alignment],
    // SwiftUI centers a stack's children in its frame.
    justifyContent: 'center',
    flexGap: gap,
    flex: isWeighted ? 1 : undefined,
    width: toLength(width, parentType === 'row'),
    height: toLength(height, parentType === 'column'),
    padding,
    backgroundColor: backgroundColor as ColorProp | undefined,
    borderRadius,
  };
}

function renderChildren({ type, children }: StackNode, widgetWidth: number): ReactElement[] {
  return children.map((node, key) => {
    switch (node.type) {
      case 'text':
        return (
          <TextWidget
            key={key}
            text={node.text}
            maxLines={node.lineCount}
            truncate="END"
            allowFontScaling={false}
            style={{
              fontSize: node.fontSize,
              color: node.color as ColorProp,
              fontWeight: node.isBold ? 'bold' : 'normal',
            }}
          />
        );
      case 'curve':
        return (
          <SvgWidget
            key={key}
            svg={createCurveSvg(node, widgetWidth)}
            style={{ width: 'match_parent', height: node.height }}
          />
        );
      case 'spacer':
        return <FlexWidget key={key} style={{ flex: 1 }} />;
      default:
        return (
          <FlexWidget key={key} style={getStackStyle(node, type)}>
            {renderChildren(node, widgetWidth)}
          </FlexWidget>
        );
    }
  });
}

function listTexts(node: WidgetNode): string[] {
  if (node.type === 'text') return [node.text];
  return 'children' in node ? node.children.flatMap(listTexts) : [];
}

function renderFrame({ path, layouts: { home } }: WidgetFrame, widgetWidth: number): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: createURL(path) }}
      // The library draws a widget as one bitmap, whose text TalkBack cannot read.
      accessibilityLabel={listTexts(home).join(', ')}
      style={{ ...getStackStyle(home), borderRadius: CORNER_RADIUS, overflow: 'hidden' }}
    >
      {renderChildren(home, widgetWidth)}
    </FlexWidget>
  );
}

export const deviceWidgets: WidgetService = {
  hasTimeline: false,
  async hasWidgets() {
    const widgetsByKind = await Promise.all(WIDGET_KINDS.map((kind) => getWidgetInfo(WIDGET_NAMES[kind])));
    return widgetsByKind.flat().length > 0;
  },
  async showFrames(kind, [frame]) {
    if (!frame) return;
    await requestWidgetUpdate({
      widgetName: WIDGET_NAMES[kind],
      renderWidget: ({ width }) => renderFrame(frame, width),
    });
  },
};

export function registerUpdateListener(listener: () => Promise<void>): void {
  registerWidgetTaskHandler(async ({ widgetAction }) => {
    if (widgetAction !== 'WIDGET_DELETED') await listener();
  });
}
