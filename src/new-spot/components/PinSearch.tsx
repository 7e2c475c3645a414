import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { isOfflineError } from '@/api/api-error';
import type { Coordinate } from '@/geometry/coordinates';
import { createPlacePin, type DraftPin, isStreetAddress } from '@/new-spot/draft-pin';
import { usePinLookup } from '@/new-spot/hooks/usePinLookup';
import { usePlaceSearch } from '@/new-spot/hooks/usePlaceSearch';
import { Button } from '@/ui/Button';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { RADII } from '@/ui/metrics';
import { LookupGuidance } from './LookupGuidance';
import { SearchBar } from './SearchBar';
import { SearchResults } from './SearchResults';

interface PinSearchProps {
  near: Coordinate | undefined;
  /** Whether the user is typing, rather than looking at a pin. */
  isSearching: boolean;
  onSearchStart: () => void;
  onPinFound: (pin: DraftPin) => void;
}

/** The ways to a pin other than a long press: the gazetteer, an address and the device's position. */
export function PinSearch({ near, isSearching, onSearchStart, onPinFound }: PinSearchProps): ReactElement {
  const [text, setText] = useState('');
  const query = isSearching ? text.trim() : '';
  const search = usePlaceSearch(query, near);
  const { startLookup, resetLookup, pendingType, failure } = usePinLookup(choosePin);
  // A geocoder without a connection can return no result instead of an error.
  const shownFailure =
    failure === 'addressNotFound' && isOfflineError(search.error) ? 'addressUnavailable' : failure;

  function choosePin(pin: DraftPin): void {
    Keyboard.dismiss();
    resetLookup();
    setText(pin.name ?? '');
    onPinFound(pin);
  }

  function searchAddress(shouldPrompt = false): void {
    startLookup({ type: 'address', address: text.trim(), shouldPrompt });
  }

  async function submitSearch(): Promise<void> {
    if (!query) return;
    if (isStreetAddress(query)) return searchAddress();
    // The list on screen may still belong to an earlier keystroke.
    const { data: places, isError } = await search.refetch({ cancelRefetch: false });
    const bestPlace = places?.[0];
    if (bestPlace) choosePin(createPlacePin(bestPlace));
    else if (!isError) searchAddress();
  }

  return (
    <>
      <SearchBar
        value={text}
        autoFocus={isSearching}
        isBusy={pendingType === 'address'}
        onChangeText={(nextText) => {
          resetLookup();
          setText(nextText);
          onSearchStart();
        }}
        onSubmitEditing={() => void submitSearch()}
      />
      {!query && (
        <FloatingSurface style={styles.locationButton}>
          <Button
            isCompact
            variant="plain"
            icon="location"
            label="Use my location"
            isLoading={pendingType === 'location'}
            onPress={() => startLookup({ type: 'location' })}
          />
        </FloatingSurface>
      )}
      {shownFailure && <LookupGuidance failure={shownFailure} onAllowLocation={() => searchAddress(true)} />}
      {query !== '' && (
        <SearchResults
          search={search}
          onSelectPlace={(place) => choosePin(createPlacePin(place))}
          onSearchAddress={() => searchAddress()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  locationButton: { alignSelf: 'flex-start', borderRadius: RADII.pill },
});
