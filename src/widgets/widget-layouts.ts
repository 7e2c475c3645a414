import { compact } from 'es-toolkit';
import { getQualityLevel } from '@/forecast/quality';
import { ARRIVING_NOW_TEXT } from '@/forecast/wake-text';
import type { CurveNode, StackNode, TextNode, WidgetKind, WidgetLayouts } from '@/services/widgets';
import { applyOpacity, darkTheme } from '@/ui/theme';
import { getWindLevel } from '@/wind/wind-verdict';
import {
  createCard,
  createColumn,
  createDetail,
  createFigure,
  createNoticeLines,
  createPane,
  createRow,
  createText,
  createTitle,
  type OptionalNode,
  PADDING,
  SPACER,
} from './layout-nodes';
import {
  createCircle,
  createNoticeRectangle,
  createRectangle,
  createWakeRectangle,
  describeWakeInline,
} from './lock-screen-layouts';
import {
  isNotice,
  type Notice,
  TIDE_DOT_INDEX,
  type TideContent,
  type WakeContent,
  type WindContent,
} from './widget-content';
import type { WidgetEntry } from './widget-entries';

const BADGE_SIZE = 34;
const CURVE_HEIGHT = 44;
/** The curve's share of its height, in percent, which keeps the dot inside it. */
const CURVE_RANGE = { min: 18, span: 68 };
/** Keeps a tide that barely moves from filling the curve. */
const MIN_TIDE_RANGE_M = 0.3;
const BAR_HEIGHT = { min: 6, max: 26 };
/** Keeps a calm day from filling the bars. */
const MIN_FULL_SCALE_KN = 15;
const CONDITIONS_WIDTH = 108;
/** A longer line overflows the lock screen's rectangle at full size. */
const MAX_LARGE_LINE_LENGTH = 18;

function createBadge(quality: number): StackNode {
  const { color } = getQualityLevel(quality);
  return createColumn([createText('headline', String(quality), { color })], {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignment: 'center',
    borderRadius: 11,
    backgroundColor: applyOpacity(darkTheme[color], 0.16),
  });
}

/** A frame that stays until the next refresh can outlast the wake, so it states its age and nothing about now. */
function createWakeStatus(wake: WakeContent, hasTimeline: boolean): TextNode {
  if (!hasTimeline) return createText('status', wake.asOf);
  if (wake.isArriving) return createText('status', ARRIVING_NOW_TEXT);
  return { ...createText('status', 'in '), countdownEndMs: wake.arrivalTimeMs };
}

function createWakeLines(
  wake: WakeContent | Notice,
  hasTimeline: boolean,
  hasLaterWakes: boolean,
): OptionalNode[] {
  if (isNotice(wake)) return createNoticeLines(wake);
  const details = [
    createDetail(wake.isPossible ? `Possible · ${wake.shipName}` : wake.shipName, hasLaterWakes ? 1 : 2),
    hasLaterWakes && createDetail(wake.laterWakes),
    hasTimeline && createDetail(wake.asOf),
  ];
  return [
    createFigure(wake.clockTime, wake.zoneLabel),
    createWakeStatus(wake, hasTimeline),
    SPACER,
    createRow([createColumn(details, { width: 'fill' }), createBadge(wake.quality)], {
      width: 'fill',
      alignment: 'end',
      gap: 4,
    }),
  ];
}

function createTideCurve({ heightsM }: TideContent): CurveNode {
  const minHeightM = Math.min(...heightsM);
  const rangeM = Math.max(MIN_TIDE_RANGE_M, Math.max(...heightsM) - minHeightM);
  return {
    type: 'curve',
    values: heightsM.map((heightM) =>
      Math.round(CURVE_RANGE.min + (CURVE_RANGE.span * (heightM - minHeightM)) / rangeM),
    ),
    dotIndex: TIDE_DOT_INDEX,
    height: CURVE_HEIGHT,
    color: darkTheme.tide,
    fillColor: applyOpacity(darkTheme.tide, 0.2),
    dotColor: darkTheme.label,
  };
}

function createWindBars({ speedsKn }: WindContent): StackNode {
  const fullScaleKn = Math.max(MIN_FULL_SCALE_KN, ...speedsKn);
  const bars = speedsKn.map((speedKn) =>
    createColumn([SPACER], {
      width: 'fill',
      height: Math.max(BAR_HEIGHT.min, Math.round((BAR_HEIGHT.max * speedKn) / fullScaleKn)),
      borderRadius: 3,
      backgroundColor: darkTheme[getWindLevel(speedKn).color],
    }),
  );
  return createRow(bars, { width: 'fill', alignment: 'end', gap: 3 });
}

function describeWind({ speed, direction }: WindContent): string {
  return compact([speed.text, direction]).join(' ');
}

function createNoticeLayouts(spotName: string | null, notice: Notice, subject: string): WidgetLayouts {
  return {
    home: createCard([createTitle(spotName), ...createNoticeLines(notice)]),
    rectangular: createNoticeRectangle(spotName, notice),
    circular: createCircle('–', subject),
    inline: createText('detail', notice.summary),
  };
}

function createBoatLayouts({ spotName, wake }: WidgetEntry, hasTimeline: boolean): WidgetLayouts {
  return {
    home: createCard([createTitle(spotName), ...createWakeLines(wake, hasTimeline, false)]),
    rectangular: isNotice(wake)
      ? createNoticeRectangle(spotName, wake)
      : createWakeRectangle(spotName, wake, createWakeStatus(wake, hasTimeline)),
    inline: createText('detail', describeWakeInline(wake)),
  };
}

function createTideLayouts({ spotName, tide }: WidgetEntry): WidgetLayouts {
  if (isNotice(tide)) return createNoticeLayouts(spotName, tide, 'tide');
  const { height, arrow, nextExtreme, clockTime } = tide;
  const details = [createDetail(`at ${clockTime}`), createDetail(`${arrow} ${nextExtreme ?? ''}`)];
  const lines = [createTitle(spotName), createFigure(height.text, null), ...details, SPACER];
  return {
    home: createCard([createPane(lines, { padding: PADDING }), createTideCurve(tide)], 0),
    rectangular: createRectangle(spotName, [createText('smallFigure', height.text), ...details]),
    circular: createCircle(height.value, `${height.unit} ${arrow}`),
    inline: createText('detail', `Tide ${height.text} ${arrow}`),
  };
}

function createWindLayouts({ spotName, wind }: WidgetEntry): WidgetLayouts {
  if (isNotice(wind)) return createNoticeLayouts(spotName, wind, 'wind');
  const { speed, direction, verdict, asOf } = wind;
  return {
    home: createCard([
      createTitle(spotName),
      createFigure(speed.text, direction),
      createDetail(verdict, 2),
      createDetail(asOf),
      SPACER,
      createWindBars(wind),
    ]),
    rectangular: createRectangle(spotName, [
      createText('smallFigure', describeWind(wind)),
      createDetail(verdict),
      createDetail(asOf),
    ]),
    circular: createCircle(speed.value, compact([speed.unit, direction]).join(' ')),
    inline: createText('detail', `Wind ${describeWind(wind)}`),
  };
}

function createCondition(title: string, value: string, detail: string | null): StackNode {
  return createColumn(
    [createText('title', title), createText('headline', value, { color: 'label' }), createDetail(detail)],
    { gap: 1 },
  );
}

function createCombinedLayouts(
  { spotName, wake, tide, wind }: WidgetEntry,
  hasTimeline: boolean,
): WidgetLayouts {
  const wakeLines = [createTitle(spotName), ...createWakeLines(wake, hasTimeline, true)];
  if (spotName === null && isNotice(wake))
    return { home: createCard(wakeLines), rectangular: createNoticeRectangle(null, wake) };

  const wakeText = describeWakeInline(wake);
  const tideText = isNotice(tide) ? '–' : `${tide.height.text} ${tide.arrow}`;
  const windText = isNotice(wind) ? '–' : describeWind(wind);
  const conditions = [
    createCondition('TIDE', tideText, isNotice(tide) ? tide.summary : tide.nextExtreme),
    SPACER,
    createCondition(
      'WIND',
      windText,
      isNotice(wind) ? wind.summary : getWindLevel(wind.speedsKn[0] ?? 0).effect,
    ),
  ];
  const divider = createColumn([SPACER], { width: 1, height: 'fill', backgroundColor: darkTheme.separator });
  const panes = [createPane(wakeLines), divider, createPane(conditions, { width: CONDITIONS_WIDTH })];
  return {
    home: createCard([createRow(panes, { width: 'fill', height: 'fill', gap: 12 })]),
    rectangular: createRectangle(spotName, [
      createText(wakeText.length > MAX_LARGE_LINE_LENGTH ? 'title' : 'status', wakeText, { color: 'label' }),
      createDetail(compact([!isNotice(tide) && tideText, !isNotice(wind) && windText]).join(' · ')),
      createDetail(isNotice(wake) ? wake.detail : wake.asOf),
    ]),
  };
}

export const LAYOUT_FACTORIES: Record<
  WidgetKind,
  (entry: WidgetEntry, hasTimeline: boolean) => WidgetLayouts
> = {
  boat: createBoatLayouts,
  tide: createTideLayouts,
  wind: createWindLayouts,
  combined: createCombinedLayouts,
};
