import { clamp } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { usePlotterSettings } from '@/on-water/hooks/usePlotterSettings';
import { RIDE_THEMES } from '@/on-water/ride-themes';
import { Button } from '@/ui/Button';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { RoundButton } from '@/ui/RoundButton';
import { Text } from '@/ui/Text';
import { ThemeContext } from '@/ui/theme';
import { setPhoneLocked } from './phone-lock';
import { startScriptedRide } from './scripted-ride';
import { boatState, steerBoat } from './simulated-boat';
import { boatPanelState } from './simulated-location';

const TURN_STEP_DEG = 15;
const SPEED_STEP_KN = 4;
const MAX_SPEED_KN = 32;

function turnBoat(turnDeg: number): void {
  steerBoat({ courseDeg: (boatState.courseDeg + turnDeg + 360) % 360 });
}

function changeSpeed(changeKn: number): void {
  steerBoat({ speedKn: clamp(boatState.speedKn + changeKn, 0, MAX_SPEED_KN) });
}

function BoatPanel({ onClose }: { onClose: () => void }): ReactElement {
  const { courseDeg, speedKn, hasSignal } = useSnapshot(boatState);
  const [problem, setProblem] = useState<string | null>(null);

  function runScript(): void {
    startScriptedRide().then(
      (hasShip) => (hasShip ? onClose() : setProblem('No fast cargo ship. Add one in the dev controls.')),
      (error: Error) => setProblem(error.message),
    );
  }

  return (
    <FloatingSurface style={styles.panel}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text variant="caption" color="labelSecondary">
            Dev boat
          </Text>
          <Text variant="row" isTabular>{`${courseDeg}° · ${speedKn} kn`}</Text>
        </View>
        <RoundButton icon="lock" label="Lock the phone" onPress={() => setPhoneLocked(true)} />
        <RoundButton icon="chevronDown" label="Hide boat controls" onPress={onClose} />
      </View>
      <View style={styles.row}>
        <RoundButton icon="chevronLeft" label="Turn to port" onPress={() => turnBoat(-TURN_STEP_DEG)} />
        <RoundButton icon="chevronRight" label="Turn to starboard" onPress={() => turnBoat(TURN_STEP_DEG)} />
        <RoundButton icon="arrowDown" label="Slow down" onPress={() => changeSpeed(-SPEED_STEP_KN)} />
        <RoundButton icon="arrowUp" label="Speed up" onPress={() => changeSpeed(SPEED_STEP_KN)} />
      </View>
      <View style={styles.row}>
        <Button label="Scripted ride" isCompact style={styles.fill} onPress={runScript} />
        <RoundButton
          icon={hasSignal ? 'location' : 'locationOff'}
          label={hasSignal ? 'Cut the GPS' : 'Restore the GPS'}
          onPress={() => steerBoat({ hasSignal: !hasSignal })}
        />
      </View>
      {problem && <Text color="warning">{problem}</Text>}
    </FloatingSurface>
  );
}

/** The helm of the simulated boat, shown while on-water mode watches it. */
export function BoatControls(): ReactElement | null {
  const { isTracked } = useSnapshot(boatState);
  const { isHidden } = useSnapshot(boatPanelState);
  const { themeName } = usePlotterSettings();
  const [isOpen, setIsOpen] = useState(true);
  if (!isTracked || isHidden) return null;
  return (
    <ThemeContext value={RIDE_THEMES[themeName]}>
      <View style={styles.anchor}>
        {isOpen ? (
          <BoatPanel onClose={() => setIsOpen(false)} />
        ) : (
          <RoundButton
            icon="ship"
            label="Show boat controls"
            variant="floating"
            onPress={() => setIsOpen(true)}
          />
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  // Above the readouts, and far from the warnings.
  anchor: { position: 'absolute', left: 12, bottom: 190 },
  panel: { width: 222, padding: 10, gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1, paddingLeft: 6 },
});
