import type { UseQueryOptions } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import type { Schemas } from '@/api/client';
import { queryClient, queryPersister } from '@/api/query-client';
import { getPredictionsQueryOptions } from '@/forecast/hooks/usePredictions';
import { WIDGET_KINDS, type WidgetFrame, type WidgetKind, type WidgetService } from '@/services/widgets';
import { logFailure } from '@/storage/failure-log';
import { ensureStoresLoaded } from '@/storage/persisted-store';
import { createTidesQuery } from '@/tides/hooks/useTides';
import { toTideTimeline } from '@/tides/tide-timeline';
import { MINUTE_MS } from '@/time/durations';
import { getUnitFormat } from '@/units/useUnits';
import { createWindQuery } from '@/wind/hooks/useWind';
import { createEntries, createEntry, type WidgetData, type WidgetEntry } from './widget-entries';
import { LAYOUT_FACTORIES } from './widget-layouts';
import { getWidgetSpot } from './widget-spot';

/** Android asks once for each widget, and those updates share one request. */
const FORECAST_STALE_TIME_MS = MINUTE_MS;
const WIND_STALE_TIME_MS = 10 * MINUTE_MS;

/** Returns the queries of the widgets' spot, which the screens share. */
function listQueries(): UseQueryOptions[] {
  const spot = getWidgetSpot();
  if (typeof spot === 'string') return [];
  return [
    { ...getPredictionsQueryOptions(spot), staleTime: FORECAST_STALE_TIME_MS },
    createTidesQuery(spot),
    { ...createWindQuery(spot), staleTime: WIND_STALE_TIME_MS },
  ] as UseQueryOptions[];
}

async function restoreResponses(): Promise<void> {
  for (const { queryKey } of listQueries()) {
    if (!queryClient.getQueryData(queryKey))
      await queryPersister.restoreQueries(queryClient, { queryKey, exact: true });
  }
}

function readWidgetData(): WidgetData {
  const spot = getWidgetSpot();
  const units = getUnitFormat();
  if (typeof spot === 'string') return { spot, units };
  const forecast = queryClient.getQueryState<Schemas['Forecast']>(getPredictionsQueryOptions(spot).queryKey);
  const tides = queryClient.getQueryData<Schemas['Tides']>(createTidesQuery(spot).queryKey);
  return {
    spot,
    units,
    forecast: forecast?.data && { response: forecast.data, receivedTimeMs: forecast.dataUpdatedAt },
    tide: tides && toTideTimeline(tides),
    wind: queryClient.getQueryData<Schemas['Wind']>(createWindQuery(spot).queryKey)?.forecast,
  };
}

/** Returns a frame for each entry that changes the widget. */
function createFrames(kind: WidgetKind, entries: WidgetEntry[], hasTimeline: boolean): WidgetFrame[] {
  return entries
    .map((entry) => ({
      timeMs: entry.timeMs,
      path: entry.path,
      layouts: LAYOUT_FACTORIES[kind](entry, hasTimeline),
    }))
    .filter(({ layouts }, index, frames) => !isEqual(layouts, frames[index - 1]?.layouts));
}

/** Draws the widgets from the responses on the device. Never rejects. */
export async function drawWidgets(service: WidgetService): Promise<void> {
  try {
    await restoreResponses();
    const data = readWidgetData();
    const entries = service.hasTimeline ? createEntries(data, Date.now()) : [createEntry(data, Date.now())];
    await Promise.all(
      WIDGET_KINDS.map((kind) => service.showFrames(kind, createFrames(kind, entries, service.hasTimeline))),
    );
  } catch (error) {
    logFailure('Draw widgets', error);
  }
}

/** Fetches what is stale and draws it, if the rider has a widget. Works with or without the app. Never rejects. */
export async function refreshWidgets(service: WidgetService): Promise<void> {
  try {
    if (!(await service.hasWidgets())) return;
    await ensureStoresLoaded();
    // Without a timeline a widget is blank or outdated until it is drawn, so it must not wait for the network.
    if (!service.hasTimeline) await drawWidgets(service);
    // A query with no response in memory would resolve with the stored one, before its request has finished.
    await restoreResponses();
    await Promise.all(listQueries().map((query) => queryClient.prefetchQuery(query)));
    await drawWidgets(service);
  } catch (error) {
    logFailure('Refresh widgets', error);
  }
}
