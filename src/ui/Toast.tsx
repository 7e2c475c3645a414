import { type ReactElement, useEffect } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { proxy, useSnapshot } from 'valtio';
import { SECOND_MS } from '@/time/durations';
import { Banner, type LabeledAction } from './Banner';

export const TOAST_DURATION_MS = 6 * SECOND_MS;

const toastState = proxy<{ toast: { message: string; action?: LabeledAction } | null }>({ toast: null });

/** Shows a short confirmation at the bottom of the screen, in place of any earlier one. */
export function showToast(message: string, action?: LabeledAction): void {
  toastState.toast = { message, action };
}

function hideToast(): void {
  toastState.toast = null;
}

export function Toast(): ReactElement | null {
  const { toast } = useSnapshot(toastState);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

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
