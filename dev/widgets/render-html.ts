import { escape } from 'es-toolkit';
import type { StackNode, WidgetNode } from '@/services/widgets';
import { createCurveSvg } from '@/services/widgets-device/curve-svg';
import { formatStopwatch } from '@/time/durations';

const ALIGNMENTS = { start: 'flex-start', center: 'center', end: 'flex-end' };

interface RenderContext {
  timeMs: number;
  widgetWidth: number;
}

function toLengthCss(property: string, length: StackNode['width'], isMainAxis: boolean): string {
  if (length === undefined) return `max-${property}:100%`;
  if (length !== 'fill') return `${property}:${length}px;${isMainAxis ? 'flex:none' : ''}`;
  return isMainAxis ? `flex:1 1 0;min-${property}:0` : `${property}:100%`;
}

/** Approximates a widget's layout with flexbox. */
export function renderHtml(node: WidgetNode, context: RenderContext, parentType?: StackNode['type']): string {
  switch (node.type) {
    case 'spacer':
      return '<div style="flex:1"></div>';
    case 'curve':
      return `<div style="width:100%;height:${node.height}px;flex:none">${createCurveSvg(node, context.widgetWidth)}</div>`;
    case 'text': {
      const countdown = node.countdownEndMs ? formatStopwatch(node.countdownEndMs - context.timeMs) : '';
      const style = [
        `font-size:${node.fontSize}px;line-height:1.2;font-weight:${node.isBold ? 700 : 400};color:${node.color}`,
        `max-width:100%;overflow:hidden;${parentType === 'column' ? 'flex:none' : ''}`,
        node.lineCount === 1
          ? 'white-space:nowrap;text-overflow:ellipsis'
          : `display:-webkit-box;-webkit-box-orient:vertical;-webkit-line-clamp:${node.lineCount}`,
      ];
      return `<div style="${style.join(';')}">${escape(node.text)}${countdown}</div>`;
    }
    default: {
      const style = [
        `display:flex;box-sizing:border-box;flex-direction:${node.type};justify-content:center`,
        `align-items:${ALIGNMENTS[node.alignment ?? 'start']};gap:${node.gap ?? 0}px;padding:${node.padding ?? 0}px`,
        `background:${node.backgroundColor ?? 'none'};border-radius:${node.borderRadius ?? 0}px`,
        toLengthCss('width', node.width, parentType === 'row'),
        toLengthCss('height', node.height, parentType === 'column'),
      ];
      const children = node.children.map((child) => renderHtml(child, context, node.type));
      return `<div style="${style.join(';')}">${children.join('')}</div>`;
    }
  }
}
