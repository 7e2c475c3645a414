import type { ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { proxy, useSnapshot } from 'valtio';
import { SECOND_MS } from '@/time/durations';
import { Banner, type LabeledAction } from './Banner';

export const TOAST_DURATION_MS = 6 * SECOND_MS;

const toastState = proxy<{ toast: { message: string; action?: LabeledAction } | null }>({ toast: null });
/** Not an effect of `Toast`, which is unmounted on the water and would show an old toast afterwards. */
let hideTimer: ReturnType<typeof setTimeout> | undefined;

/** Shows a short confirmation at the bottom of the screen, in place of any earlier one. */
export function showToast(message: string, action?: LabeledAction): void {
  toastState.toast = { message, action };
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, TOAST_DURATION_MS);
}

export function hideToast(): void {
  toastState.toast = null;
}

export function isToastActionShown(onPress: LabeledAction['onPress']): boolean {
  return toastState.toast?.action?.onPress === onPress;
}

export function Toast(): ReactElement | null {
  const { toast } = useSnapshot(toastState);
  if (!toast) return null;
  const { message, action } = toast;
  const runAction = (): void => {
    hideToast();
    action?.onPress();
  };
  return (
    <Animated.View key={message} entering={FadeInDown}>
      <Banner
        message={message}
        color="label"
        action={action && { label: action.label, onPress: runAction }}
      />
    </Animated.View>
  );
}
