import type { Point } from '@/services/map';
import { useEffect, useRef, type DOMAttributes } from 'react';

const LONG_PRESS_MS = 500;
const MAX_MOVEMENT_PX = 8;

/** Returns the handlers that report a pointer held still, relative to the element that has them. */
export function useLongPress(onLongPress: (point: Point) => void): DOMAttributes<HTMLElement> {
  const pressRef = useRef<{ start: Point; timeoutId: number } | null>(null);

  function cancelPress(): void {
    window.clearTimeout(pressRef.current?.timeoutId);
    pressRef.current = null;
  }
  useEffect(() => cancelPress, []);

  return {
    onPointerDown({ clientX, clientY, currentTarget, isPrimary }) {
      cancelPress();
      if (!isPrimary) return;
      const { left, top } = currentTarget.getBoundingClientRect();
      const timeoutId = window.setTimeout(
        () => onLongPress({ x: clientX - left, y: clientY - top }),
        LONG_PRESS_MS,
      );
      pressRef.current = { start: { x: clientX, y: clientY }, timeoutId };
    },
    onPointerMove({ clientX, clientY }) {
      const start = pressRef.current?.start;
      if (start && Math.hypot(clientX - start.x, clientY - start.y) > MAX_MOVEMENT_PX) cancelPress();
    },
    onPointerUp: cancelPress,
    onPointerLeave: cancelPress,
    onPointerCancel: cancelPress,
    onContextMenu: (event) => event.preventDefault(),
  };
}
