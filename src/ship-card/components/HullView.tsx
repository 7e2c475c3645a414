import { lazy, type ReactElement, Suspense, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { type AccessibilityActionEvent, ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { RADII } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useWakeModel } from '@/vessels/hooks/useWakeModel';
import { hasWake, type Vessel } from '@/vessels/vessel';

const HullScene = lazy(() => import('./HullScene'));

/** Shows the bow and the starboard side. */
const INITIAL_YAW_RAD = -0.5;
const YAW_RAD_PER_POINT = 0.012;
const YAW_STEP_RAD = Math.PI / 4;
/** A mostly vertical drag belongs to the sheet. */
const DRAG_THRESHOLD_PT = 6;
/** A larger hint would cover the ship. */
const MAX_HINT_FONT_SCALE = 1.3;
const TURN_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The ship in 3D on the water, turned by dragging. */
export function HullView({ vessel }: { vessel: Vessel }): ReactElement {
  const theme = useTheme();
  const wakeModel = useWakeModel();
  const [yawRad, setYawRad] = useState(INITIAL_YAW_RAD);
  const turnShip = (angleRad: number): void => setYawRad((currentRad) => currentRad + angleRad);
  const drag = Gesture.Pan()
    .withTestId('hull-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
    .onChange(({ changeX }) => turnShip(changeX * YAW_RAD_PER_POINT));

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    turnShip(nativeEvent.actionName === 'increment' ? YAW_STEP_RAD : -YAW_STEP_RAD);
  }

  const hint = vessel.lengthM === null ? 'Size not reported' : yawRad === INITIAL_YAW_RAD && 'Drag to turn';
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="3D view of the ship"
        accessibilityActions={TURN_ACTIONS}
        onAccessibilityAction={handleAction}
        style={styles.frame}
      >
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id="hullWater" cx="50%" cy="55%" r="62%">
              <Stop offset={0} stopColor={theme.shoreBand} />
              <Stop offset={1} stopColor={theme.water} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#hullWater)" />
        </Svg>
        <View style={styles.scene}>
          <ErrorBoundary
            fallback={
              <Text color="labelSecondary" align="center">
                The 3D view isn’t available right now
              </Text>
            }
          >
            <Suspense fallback={<ActivityIndicator color={theme.labelTertiary} />}>
              <HullScene
                type={vessel.type}
                lengthM={vessel.lengthM}
                beamM={vessel.beamM}
                wakeModel={hasWake(vessel) ? wakeModel : null}
                yawRad={yawRad}
              />
              {hint && (
                <Text
                  variant="footnote"
                  color="labelSecondary"
                  maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
                  style={styles.hint}
                >
                  {hint}
                </Text>
              )}
            </Suspense>
          </ErrorBoundary>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 2.1, maxHeight: 220, borderRadius: RADII.card, overflow: 'hidden' },
  // The canvas would otherwise claim every touch, and the sheet could not be dragged from here.
  scene: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
  hint: { position: 'absolute', top: 10, right: 14 },
});
