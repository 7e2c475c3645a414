import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { setThemeName, toggleSpokenCountdown, usePlotterSettings } from '@/on-water/hooks/usePlotterSettings';
import { RIDE_THEME_NAMES, type RideThemeName } from '@/on-water/ride-themes';
import { setOwnBoat, useOwnBoat } from '@/safety/own-boat';
import { useServices } from '@/services/services';
import { RideButton } from './RideButton';

export const THEME_LABELS: Record<RideThemeName, string> = { sun: 'Sun', dark: 'Dark', night: 'Night' };

/** Each theme has its own button, because cycling through them would flash the white one at night. */
export function RideOptions(): ReactElement {
  const { haptics } = useServices();
  const { themeName, isCountdownSpoken } = usePlotterSettings();
  const ownBoat = useOwnBoat();

  function applyChange(change: () => void): void {
    haptics.playEffect('selection');
    change();
  }

  return (
    <>
      <View role="radiogroup" aria-label="Theme" style={styles.row}>
        {RIDE_THEME_NAMES.map((name) => (
          <RideButton
            key={name}
            isWide
            role="radio"
            label={THEME_LABELS[name]}
            text={THEME_LABELS[name]}
            isSelected={name === themeName}
            aria-checked={name === themeName}
            onPress={() => applyChange(() => setThemeName(name))}
          />
        ))}
      </View>
      <View style={styles.row}>
        <RideButton
          isWide
          role="switch"
          label="Spoken countdown"
          text={ownBoat ? 'Countdown' : `Spoken countdown ${isCountdownSpoken ? 'on' : 'off'}`}
          isSelected={isCountdownSpoken}
          aria-checked={isCountdownSpoken}
          onPress={() => applyChange(toggleSpokenCountdown)}
        />
        {ownBoat && (
          <RideButton
            isWide
            label={`Forget ${ownBoat.name}`}
            text="Forget my boat"
            onPress={() => applyChange(() => setOwnBoat(null))}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
});
