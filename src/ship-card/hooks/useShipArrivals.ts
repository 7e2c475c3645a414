import { sortBy, zip } from 'es-toolkit';
import { useFerrySailings } from '@/ferries/hooks/useFerrySailings';
import { usePredictionsOfTargets } from '@/forecast/hooks/usePredictions';
import { getOutlook, type Outlook } from '@/forecast/outlook';
import { getArrivalTimeMs, type Prediction, type UnsizedShip } from '@/forecast/prediction';
import { useSpots } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { COUNTDOWN_INTERVAL_MS, useNow } from '@/time/useNow';
import type { Vessel } from '@/vessels/vessel';

export interface ShipArrival {
  spot: Spot;
  outlook: Outlook;
  wake: Prediction | UnsizedShip;
}

interface ShipArrivals {
  /** `unknown` when some spot has no live forecast, so that an empty list proves nothing. */
  state: 'noSpots' | 'loading' | 'complete' | 'unknown';
  /** Soonest first. */
  arrivals: ShipArrival[];
}

function isConclusive({ state, staleAgeMs }: Outlook): boolean {
  return state === 'uncovered' || state === 'unheard' || (state === 'live' && staleAgeMs === null);
}

/** Returns when one ship's wakes reach the saved spots, those of a ferry's coming sailings included. */
export function useShipArrivals({ mmsi, type }: Vessel): ShipArrivals {
  const spots = useSpots();
  const nowMs = useNow(COUNTDOWN_INTERVAL_MS);
  const outlooks = usePredictionsOfTargets(spots).map((forecast) => getOutlook(forecast, nowMs));
  const sailings = useFerrySailings(mmsi, { isEnabled: type === 'ferry' });
  const passageIds = sailings.data?.passageIds ?? [];

  const arrivals = zip(spots, outlooks).flatMap(([spot, outlook]) => {
    if (!outlook.isCurrent && outlook.state !== 'unheard') return [];
    return [
      ...outlook.listedWakes.filter((wake) => wake.mmsi === mmsi || passageIds.includes(wake.passageId)),
      ...outlook.unsizedShips.filter((ship) => ship.mmsi === mmsi),
    ].map((wake) => ({ spot, outlook, wake }));
  });

  function getState(): ShipArrivals['state'] {
    if (spots.length === 0) return 'noSpots';
    if (outlooks.some(({ state }) => state === 'loading')) return 'loading';
    if (type === 'ferry' && !sailings.data) return sailings.isFetched ? 'unknown' : 'loading';
    return outlooks.every(isConclusive) ? 'complete' : 'unknown';
  }

  return { state: getState(), arrivals: sortBy(arrivals, [({ wake }) => getArrivalTimeMs(wake)]) };
}
