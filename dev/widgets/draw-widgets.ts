// Draws every widget state approximately into screenshots/widgets.png, and Android's picker images into assets/.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { type WidgetKind, WIDGET_KINDS, type WidgetLayouts } from '@/services/widgets';
import { DEFAULT_FILTERS } from '@/spots/spot';
import { toTideTimeline } from '@/tides/tide-timeline';
import { HOUR_MS } from '@/time/durations';
import { createUnitFormat } from '@/units/measurements';
import { createEntry, type WidgetData } from '@/widgets/widget-entries';
import { LAYOUT_FACTORIES } from '@/widgets/widget-layouts';
import { createTides, createWind } from '../../tests/support/conditions';
import { createPrediction, NOW_MS } from '../../tests/support/predictions';
import { findChromium } from '../find-chromium';
import { renderHtml } from './render-html';

process.env.TZ = 'America/Los_Angeles';

/** The smallest iPhone's sizes, in points. */
const SIZES = {
  home: [148, 148],
  wide: [321, 148],
  rectangular: [153, 68],
  circular: [68, 68],
  inline: [153, 16],
} as const;

const SPOT = {
  id: 'west-point',
  name: 'West Point',
  lat: 47.662,
  lon: -122.4375,
  source: 'search' as const,
  correction: 1,
  arrivalOffsetMinutes: 0,
  travelMinutes: null,
  tideStationId: null,
  filters: DEFAULT_FILTERS,
};
const WAKES = [
  createPrediction(44, { vesselName: 'EMBER BRIDGE' }),
  createPrediction(57, { quality: 6 }),
  createPrediction(66, { quality: 6 }),
];

function createForecast(
  predictions = WAKES,
  feedStatus: 'live' | 'delayed' = 'live',
  timeMs = NOW_MS,
): WidgetData['forecast'] {
  return {
    response: { feedStatus, asOf: new Date(timeMs).toISOString(), predictions, unsizedShips: [] },
    receivedTimeMs: timeMs,
  };
}

const DATA: WidgetData = {
  spot: SPOT,
  forecast: createForecast(),
  tide: toTideTimeline(createTides()),
  wind: createWind([5, 5, 5, 6, 9, 11, 12, 15]).forecast,
  units: createUnitFormat({ height: 'ft', speed: 'kn', distance: 'nm' }),
};

const STATES: (Partial<WidgetData> & { hasTimeline?: boolean })[] = [
  {},
  { hasTimeline: false },
  {
    spot: { ...SPOT, name: 'The sandbar north of the Bolivar jetty 4', lat: 29.36, lon: -94.78 },
    forecast: createForecast([createPrediction(80, { isPossible: true, quality: 10 })]),
    wind: createWind([22, 24, 20, 14, 9, 7, 6, 5]).forecast,
    units: createUnitFormat({ height: 'm', speed: 'km/h', distance: 'km' }),
  },
  { forecast: createForecast([]), tide: null, wind: null },
  { forecast: createForecast([createPrediction(9, { filterReason: 'tide' })]), tide: undefined },
  { forecast: createForecast(WAKES, 'delayed') },
  { forecast: createForecast(WAKES, 'live', NOW_MS - 20 * HOUR_MS) },
  { spot: 'deleted' },
  { spot: 'noSpot' },
];

function renderWidget(kind: WidgetKind, shape: keyof WidgetLayouts, state: (typeof STATES)[number]): string {
  const node = LAYOUT_FACTORIES[kind](createEntry({ ...DATA, ...state }, NOW_MS), state.hasTimeline ?? true)[
    shape
  ];
  if (!node) return '';
  const [width, height] = SIZES[kind === 'combined' && shape === 'home' ? 'wide' : shape];
  const style = `width:${width}px;height:${height}px;flex:none;overflow:hidden;border-radius:${shape === 'home' ? 22 : 0}px`;
  return `<div id="widget" style="${style}">${renderHtml(node, { timeMs: NOW_MS, widgetWidth: width })}</div>`;
}

function renderState(state: (typeof STATES)[number]): string {
  const homeWidgets = WIDGET_KINDS.map((kind) => renderWidget(kind, 'home', state));
  const lockShapes = state.hasTimeline === false ? [] : (['rectangular', 'circular', 'inline'] as const);
  const lockWidgets = lockShapes.flatMap((shape) =>
    WIDGET_KINDS.map((kind) => renderWidget(kind, shape, state)),
  );
  return `<div style="display:flex;gap:12px;padding:6px;background:#24455C">${homeWidgets.join('')}
    <div style="display:flex;flex-flow:column wrap;gap:12px;height:148px;width:660px;filter:grayscale(1)">${lockWidgets.join('')}</div></div>`;
}

function renderPage(body: string): string {
  const fontFaces = Object.entries({ 400: '400Regular', 700: '700Bold' }).map(([weight, name]) => {
    const font = readFileSync(`node_modules/@expo-google-fonts/inter/${name}/Inter_${name}.ttf`, 'base64');
    return `@font-face{font-family:Inter;font-weight:${weight};src:url(data:font/ttf;base64,${font})}`;
  });
  return `<style>${fontFaces.join('')}body{margin:0;font-family:Inter}</style>${body}`;
}

async function drawWidgets(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 1500, height: 800 }, deviceScaleFactor: 2 });
  await page.setContent(renderPage(STATES.map(renderState).join('')));
  await page.screenshot({ path: 'screenshots/widgets.png', fullPage: true, scale: 'css' });
  for (const kind of WIDGET_KINDS) {
    await page.setContent(renderPage(renderWidget(kind, 'home', { hasTimeline: false })));
    await page.locator('#widget').screenshot({ path: `assets/widgets/${kind}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawWidgets();
