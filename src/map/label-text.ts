import { sumBy } from 'es-toolkit';
import type { Size } from '@/services/map';
import type { ColorRole } from '@/ui/theme';

export const LABEL_FONT_SIZE_PT = 12;
export const LABEL_LINE_HEIGHT_PT = 16;
const MAX_LABEL_WIDTH_PT = 164;
/** The padding of both sides together. */
const LABEL_PADDING_PT = 6;

export interface LabelText {
  title: string;
  subtitle?: string;
  color: ColorRole;
}

/** Upper bounds of Inter Bold's advance widths, in ems. A marker's size must be known before its text is laid out. */
const CHARACTER_WIDTHS: readonly [pattern: RegExp, widthEm: number][] = [
  [/[ .,:·'’Iijl]/, 0.3],
  [/[frt1()/-]/, 0.46],
  [/[MWmw]/, 1],
  [/[EFJLPRSTZa-z0-9]/, 0.66],
  [/[A-Z\u00c0-\u024f]/, 0.77],
];
const UNKNOWN_CHARACTER_WIDTH_EM = 1.25;

function estimateTextWidthPt(text: string): number {
  const widthEm = sumBy(
    [...text],
    (character) =>
      CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? UNKNOWN_CHARACTER_WIDTH_EM,
  );
  return widthEm * LABEL_FONT_SIZE_PT;
}

/** Text longer than the returned width is cut with an ellipsis, so a label never leaves its box. */
export function getLabelSize({ title, subtitle }: LabelText): Size {
  const textWidthPt = Math.max(estimateTextWidthPt(title), estimateTextWidthPt(subtitle ?? ''));
  return {
    width: Math.min(MAX_LABEL_WIDTH_PT, Math.ceil(textWidthPt) + LABEL_PADDING_PT),
    height: LABEL_LINE_HEIGHT_PT * (subtitle ? 2 : 1),
  };
}
