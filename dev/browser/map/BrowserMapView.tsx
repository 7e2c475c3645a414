import { Shoreline } from '@/map/components/Shoreline';
import { getViewportBounds, unprojectPoint, type Viewport } from '@/map/projection';
import type { MapViewProps } from '@/services/map';
import { useTheme } from '@/ui/theme';
import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import Svg from 'react-native-svg';
import { createCameraController, type CameraController } from './camera-controller';
import { TownLabels } from './TownLabels';
import { useLongPress } from './useLongPress';
import { LiveViewportContext } from './viewport-context';

export function BrowserMapView({
  ref,
  initialBounds,
  isInteractive,
  coveredLeftWidth,
  onBoundsChange,
  onLongPress,
  children,
}: MapViewProps): ReactElement {
  const theme = useTheme();
  const elementRef = useRef<HTMLDivElement>(null);
  const controllerRef = useRef<CameraController>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const longPressHandlers = useLongPress(
    (point) => viewport && onLongPress?.(unprojectPoint(viewport, point)),
  );

  const reportBounds = useEffectEvent((resting: Viewport) => onBoundsChange(getViewportBounds(resting)));
  const getInitialBounds = useEffectEvent(() => initialBounds);

  useLayoutEffect(() => {
    if (!elementRef.current) return;
    const controller = createCameraController(elementRef.current, {
      isInteractive,
      onMove: setViewport,
      onRest: (resting) => reportBounds(resting),
    });
    controller.fitBounds(getInitialBounds(), { isAnimated: false });
    controllerRef.current = controller;
    return controller.dispose;
  }, [isInteractive]);

  useImperativeHandle(
    ref,
    () => ({
      fitBounds: (bounds, options) => controllerRef.current?.fitBounds(bounds, options),
    }),
    [],
  );

  return (
    <div
      ref={elementRef}
      data-testid="map"
      {...longPressHandlers}
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'clip',
        isolation: 'isolate',
        userSelect: 'none',
        touchAction: 'none',
        cursor: isInteractive ? 'grab' : undefined,
        background: theme.water,
      }}
    >
      {viewport && (
        <LiveViewportContext value={viewport}>
          <Svg width={viewport.width} height={viewport.height} style={{ position: 'absolute' }}>
            <Shoreline viewport={viewport} />
          </Svg>
          <TownLabels coveredLeftWidth={coveredLeftWidth} />
          {children}
        </LiveViewportContext>
      )}
    </div>
  );
}
