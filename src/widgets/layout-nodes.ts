import { compact } from 'es-toolkit';
import type { StackNode, TextNode, WidgetNode } from '@/services/widgets';
import { type ColorRole, darkTheme } from '@/ui/theme';
import type { Notice } from './widget-content';

export const PADDING = 13;
export const SPACER: WidgetNode = { type: 'spacer' };

/** A longer figure and qualifier overflow the narrowest widget at full size. */
const MAX_LARGE_FIGURE_LENGTH = 8;

const TEXT_STYLES = {
  figure: { fontSize: 26, isBold: true, color: 'label' },
  smallFigure: { fontSize: 19, isBold: true, color: 'label' },
  headline: { fontSize: 15, isBold: true, color: 'labelSecondary' },
  status: { fontSize: 13, isBold: true, color: 'accent' },
  title: { fontSize: 11, isBold: true, color: 'labelSecondary' },
  detail: { fontSize: 11, isBold: false, color: 'labelSecondary' },
} as const;

export type OptionalNode = WidgetNode | false | null | undefined;
type StackStyle = Omit<StackNode, 'type' | 'children'>;

export function createText(
  variant: keyof typeof TEXT_STYLES,
  text: string,
  { color = TEXT_STYLES[variant].color, lineCount = 1 }: { color?: ColorRole; lineCount?: number } = {},
): TextNode {
  return { type: 'text', ...TEXT_STYLES[variant], text, color: darkTheme[color], lineCount };
}

/** Returns null without `text`. */
export function createDetail(text: string | null | undefined, lineCount = 1): TextNode | null {
  return text ? createText('detail', text, { lineCount }) : null;
}

export function createRow(children: OptionalNode[], style: StackStyle = {}): StackNode {
  return { type: 'row', children: compact(children), ...style };
}

export function createColumn(children: OptionalNode[], style: StackStyle = {}): StackNode {
  return { type: 'column', children: compact(children), ...style };
}

/** Returns a column that takes all the room in its parent. */
export function createPane(children: OptionalNode[], style: StackStyle = {}): StackNode {
  return createColumn(children, { width: 'fill', height: 'fill', gap: 1, ...style });
}

export function createCard(children: OptionalNode[], padding = PADDING): StackNode {
  return createPane(children, { padding, backgroundColor: darkTheme.surface });
}

export function createTitle(spotName: string | null): TextNode {
  return createText('title', (spotName ?? 'Wakefront').toUpperCase());
}

export function createFigure(text: string, qualifier: string | null): StackNode {
  const isLong = (text + (qualifier ?? '')).length > MAX_LARGE_FIGURE_LENGTH;
  return createRow(
    [
      createText(isLong ? 'smallFigure' : 'figure', text),
      qualifier !== null && createText('status', qualifier),
    ],
    { alignment: 'center', gap: 4 },
  );
}

export function createNoticeLines({ headline, detail, action }: Notice): OptionalNode[] {
  return [
    createText('headline', headline, { lineCount: 4 }),
    SPACER,
    createDetail(detail, 2),
    action !== undefined && createText('status', action),
  ];
}
