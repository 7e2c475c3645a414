import { useMutation } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit';
import { createDraftPin, type DraftPin } from '@/new-spot/draft-pin';
import { type Services, useServices } from '@/services/services';
import { SECOND_MS } from '@/time/durations';

const LOOKUP_TIMEOUT_MS = 15 * SECOND_MS;

export type PinLookup = { type: 'location' } | { type: 'address'; address: string; shouldPrompt: boolean };

export type LookupFailure =
  | 'locationDenied'
  | 'locationUnavailable'
  | 'addressNeedsPermission'
  | 'addressNotFound'
  | 'addressUnavailable';

async function lookUpPin(
  { location, geocoder }: Services,
  lookup: PinLookup,
): Promise<DraftPin | LookupFailure> {
  if (lookup.type === 'location') {
    if ((await location.requestPermission()) !== 'granted') return 'locationDenied';
    return createDraftPin(await withTimeout(location.getCurrentPosition, LOOKUP_TIMEOUT_MS), 'location');
  }
  if (geocoder.needsLocationPermission) {
    const permission = await (lookup.shouldPrompt ? location.requestPermission() : location.getPermission());
    if (permission !== 'granted') return lookup.shouldPrompt ? 'locationDenied' : 'addressNeedsPermission';
  }
  const coordinate = await withTimeout(() => geocoder.geocodeAddress(lookup.address), LOOKUP_TIMEOUT_MS);
  return coordinate ? { ...createDraftPin(coordinate, 'search'), name: lookup.address } : 'addressNotFound';
}

export interface PinLookupState {
  startLookup: (lookup: PinLookup) => void;
  /** Forgets the failure, and ignores the result of a lookup that is still running. */
  resetLookup: () => void;
  pendingType: PinLookup['type'] | null;
  failure: LookupFailure | null;
}

/** Finds a pin through the device: its position, or its geocoder. */
export function usePinLookup(onFound: (pin: DraftPin) => void): PinLookupState {
  const services = useServices();
  const { mutate, reset, data, variables, isPending, isError } = useMutation({
    mutationFn: (lookup: PinLookup) => lookUpPin(services, lookup),
  });
  const errorFailure = variables?.type === 'location' ? 'locationUnavailable' : 'addressUnavailable';
  return {
    startLookup: (lookup) =>
      mutate(lookup, {
        onSuccess: (result) => {
          if (typeof result !== 'string') onFound(result);
        },
      }),
    resetLookup: reset,
    pendingType: isPending ? variables.type : null,
    failure: isError ? errorFailure : typeof data === 'string' ? data : null,
  };
}
