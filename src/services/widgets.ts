export const WIDGET_KINDS = ['boat', 'tide', 'wind', 'combined'] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

/** Lengths are in points, and colors are #RRGGBB or #RRGGBBAA. */
export interface StackNode {
  type: 'row' | 'column';
  children: WidgetNode[];
  /** Across the stack's direction. The default is `start`. */
  alignment?: 'start' | 'center' | 'end';
  gap?: number;
  padding?: number;
  /** Stacks that fill the width of one row share it equally. */
  width?: number | 'fill';
  height?: number | 'fill';
  backgroundColor?: string;
  borderRadius?: number;
}

export interface TextNode {
  type: 'text';
  text: string;
  fontSize: number;
  color: string;
  isBold: boolean;
  lineCount: number;
  /** Appends a countdown that the system keeps running. Requires `WidgetService.hasTimeline`. */
  countdownEndMs?: number;
}

/** A filled curve as wide as its parent, with a dot on one value. */
export interface CurveNode {
  type: 'curve';
  /** Evenly spaced, from 0 at the bottom to 100 at the top. */
  values: number[];
  dotIndex: number;
  height: number;
  color: string;
  fillColor: string;
  dotColor: string;
}

/** The layout vocabulary that SwiftUI and Android's views have in common. A spacer takes a stack's free length. */
export type WidgetNode = StackNode | TextNode | CurveNode | { type: 'spacer' };

export interface WidgetLayouts {
  home: StackNode;
  /** The iOS lock screen's shapes. */
  rectangular?: WidgetNode;
  circular?: WidgetNode;
  inline?: TextNode;
}

/** What a widget shows from `timeMs` until the next frame. */
export interface WidgetFrame {
  timeMs: number;
  /** The route that a tap opens. */
  path: string;
  layouts: WidgetLayouts;
}

export interface WidgetService {
  /** Whether the system shows later frames and runs countdowns. Otherwise the first frame stays until replaced. */
  hasTimeline: boolean;
  /** Resolves to whether the rider has added any widget. */
  hasWidgets(): Promise<boolean>;
  showFrames(kind: WidgetKind, frames: WidgetFrame[]): Promise<void>;
}
