import { compact } from 'es-toolkit';
import type { StackNode, WidgetNode } from '@/services/widgets';
import { applyOpacity, darkTheme } from '@/ui/theme';
import {
  createColumn,
  createDetail,
  createPane,
  createRow,
  createText,
  type OptionalNode,
} from './layout-nodes';
import { isNotice, type Notice, type WakeContent } from './widget-content';

const CIRCLE_RADIUS = 38;
/** A longer value, such as "-0.25", overflows the circle at full size. */
const MAX_LARGE_VALUE_LENGTH = 4;

export function createRectangle(title: string | null, lines: OptionalNode[]): StackNode {
  return createPane([createText('title', title ?? 'Wakefront', { color: 'label' }), ...lines]);
}

export function createNoticeRectangle(
  spotName: string | null,
  { summary, detail, action }: Notice,
): StackNode {
  return createRectangle(spotName, [
    createText('headline', summary, { color: 'label' }),
    createDetail(detail ?? action),
  ]);
}

export function createWakeRectangle(
  spotName: string | null,
  wake: WakeContent,
  status: WidgetNode,
): StackNode {
  const { clockTime, zoneLabel, quality, isPossible, asOf } = wake;
  const title = createRow([
    createText('title', spotName ?? '', { color: 'label' }),
    createText('title', `\u00A0· ${quality}`, { color: 'label' }),
  ]);
  return createPane(
    [
      title,
      createText('smallFigure', compact([clockTime, zoneLabel]).join(' ')),
      status,
      createDetail(isPossible ? `Possible · ${asOf}` : asOf),
    ],
    { gap: 0 },
  );
}

export function createCircle(value: string, label: string): StackNode {
  const variant = value.length > MAX_LARGE_VALUE_LENGTH ? 'headline' : 'smallFigure';
  return createColumn(
    [createText(variant, value, { color: 'label' }), createText('detail', label, { color: 'label' })],
    {
      width: 'fill',
      height: 'fill',
      alignment: 'center',
      borderRadius: CIRCLE_RADIUS,
      backgroundColor: applyOpacity(darkTheme.label, 0.18),
    },
  );
}

/** Returns "Wake 8:59 AM", for the line above the clock. */
export function describeWakeInline(wake: WakeContent | Notice): string {
  if (isNotice(wake)) return wake.summary;
  if (wake.isArriving) return 'Wake arriving now';
  return compact([wake.isPossible ? 'Possible wake' : 'Wake', wake.clockTime, wake.zoneLabel]).join(' ');
}
