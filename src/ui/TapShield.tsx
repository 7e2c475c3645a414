import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { proxy, useSnapshot } from 'valtio';

/** Longer than the double-tap interval of both platforms. */
const SHIELD_DURATION_MS = 400;

const shieldState = proxy({ isActive: false });

/** Call it from a control that disappears when tapped, so that a double tap does not reach what lay beneath. */
export function ignoreSecondTap(): void {
  shieldState.isActive = true;
}

export function TapShield(): ReactElement | null {
  const { isActive } = useSnapshot(shieldState);

  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => (shieldState.isActive = false), SHIELD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isActive]);

  // Being the responder keeps the view from being flattened away, and the touch from the views below.
  return isActive ? (
    <View testID="tap-shield" style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />
  ) : null;
}
