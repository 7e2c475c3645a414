import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import type { DraftPin } from '@/new-spot/draft-pin';
import { useReturnRoute } from '@/new-spot/return-route';
import { useServices } from '@/services/services';
import { SpotNameSheet } from '@/spots/components/SpotNameSheet';
import { addSpot, useSpots } from '@/spots/hooks/useSpots';
import { findSpotAtPosition, MAX_SPOT_COUNT, SPOT_LIMIT_MESSAGE, truncateSpotName } from '@/spots/spot';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

interface SaveSpotButtonProps {
  pin: DraftPin;
  suggestedName: string;
  disabled: boolean;
}

export function SaveSpotButton({ pin, suggestedName, disabled }: SaveSpotButtonProps): ReactElement {
  const { haptics } = useServices();
  const returnRoute = useReturnRoute();
  const spots = useSpots();
  const isAtLimit = spots.length >= MAX_SPOT_COUNT;
  const savedSpot = findSpotAtPosition(spots, pin);
  const [step, setStep] = useState<'previewing' | 'naming' | 'blocked'>('previewing');

  function startSaving(): void {
    if (isAtLimit) haptics.playEffect('warning');
    setStep(isAtLimit ? 'blocked' : 'naming');
  }

  function saveSpot(name: string): string | void {
    // A sync can fill the last slot while the name is being typed.
    if (!addSpot({ name, lat: pin.lat, lon: pin.lon, source: pin.source })) return SPOT_LIMIT_MESSAGE;
    setStep('previewing');
    haptics.playEffect('success');
    router.dismissTo(returnRoute);
  }

  if (step === 'blocked' && isAtLimit) {
    return (
      <Banner
        icon="warning"
        message={SPOT_LIMIT_MESSAGE}
        action={{ label: 'Spots', onPress: () => router.dismissTo('/spots') }}
      />
    );
  }
  return (
    <>
      {savedSpot && (
        <Text
          role="alert"
          weight="semibold"
          color="warning"
          align="center"
          numberOfLines={1}
          style={{ flexShrink: 0 }}
        >
          Already saved as {savedSpot.name}
        </Text>
      )}
      <Button
        label={savedSpot ? 'Save again' : 'Save spot'}
        variant={savedSpot ? 'secondary' : 'primary'}
        disabled={disabled}
        onPress={startSaving}
      />
      {step === 'naming' && (
        <SpotNameSheet
          title="Name this spot"
          initialName={truncateSpotName(suggestedName)}
          onSubmit={saveSpot}
          onClose={() => setStep('previewing')}
        />
      )}
    </>
  );
}
