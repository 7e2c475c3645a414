import type { Coordinate } from '@/geometry/coordinates';
import { projectCoordinate } from '@/map/projection';
import type { MarkerProps } from '@/services/map';
import { useImperativeHandle, useState, type ReactElement } from 'react';
import { useLiveViewport } from './viewport-context';

export function BrowserMarker({
  ref,
  coordinate,
  frame,
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}: MarkerProps): ReactElement {
  const viewport = useLiveViewport();
  // As on a phone, the handle's coordinate holds until the prop changes.
  const [move, setMove] = useState<{ from: Coordinate; to: Coordinate } | null>(null);
  useImperativeHandle(ref, () => ({ setCoordinate: (to) => setMove({ from: coordinate, to }) }), [
    coordinate,
  ]);

  const { x, y } = projectCoordinate(viewport, move?.from === coordinate ? move.to : coordinate);
  const isButton = accessibilityLabel !== undefined && onPress !== undefined;

  return (
    <div
      role={isButton ? 'button' : 'img'}
      tabIndex={isButton ? 0 : undefined}
      aria-label={accessibilityLabel}
      aria-hidden={accessibilityLabel === undefined}
      data-map-marker
      onClick={onPress}
      onKeyDown={({ key }) => key === 'Enter' && onPress?.()}
      style={{
        position: 'absolute',
        display: 'flex',
        width: frame.width,
        height: frame.height,
        transform: `translate(${x + frame.x}px, ${y + frame.y}px)`,
        zIndex,
        cursor: 'pointer',
        pointerEvents: onPress ? 'auto' : 'none',
      }}
    >
      {children}
    </div>
  );
}
