import { fitViewport, fromWorldPoint, toWorldPoint, type Viewport } from '@/map/projection';
import type { MapHandle, Size } from '@/services/map';
import { select } from 'd3-selection';
import 'd3-transition';
import { zoom, zoomIdentity, type D3ZoomEvent, type ZoomTransform } from 'd3-zoom';

const MIN_ZOOM = 4;
const MAX_ZOOM = 17;
const CAMERA_ANIMATION_MS = 450;

interface CameraControllerOptions {
  isInteractive: boolean;
  onMove(viewport: Viewport): void;
  onRest(viewport: Viewport): void;
}

export interface CameraController extends MapHandle {
  dispose(): void;
}

/** d3-zoom's transform maps the world at zoom 0 to the screen. */
function toTransform({ center, zoom: zoomLevel, width, height }: Viewport): ZoomTransform {
  const { x, y } = toWorldPoint(center, zoomLevel);
  return zoomIdentity.translate(width / 2 - x, height / 2 - y).scale(2 ** zoomLevel);
}

function toViewport(transform: ZoomTransform, { width, height }: Size): Viewport {
  const [x, y] = transform.invert([width / 2, height / 2]);
  return { center: fromWorldPoint({ x, y }, 0), zoom: Math.log2(transform.k), width, height };
}

/** Adds drag, wheel, pinch and double-click to `element`, and keeps its center when it is resized. */
export function createCameraController(
  element: HTMLDivElement,
  { isInteractive, onMove, onRest }: CameraControllerOptions,
): CameraController {
  const selection = select(element);
  // A screen behind another has no layout, so the last real size stands in for it.
  let size: Size = { width: element.clientWidth, height: element.clientHeight };
  let viewport: Viewport | null = null;

  const behavior = zoom<HTMLDivElement, unknown>()
    .scaleExtent([2 ** MIN_ZOOM, 2 ** MAX_ZOOM])
    .extent(() => [
      [0, 0],
      [size.width, size.height],
    ])
    .clickDistance(4)
    .on('zoom', ({ transform }: D3ZoomEvent<HTMLDivElement, unknown>) => {
      viewport = toViewport(transform, size);
      onMove(viewport);
    })
    .on('end', () => viewport && onRest(viewport));
  if (isInteractive) selection.call(behavior);

  const resizeObserver = new ResizeObserver(() => {
    if (!viewport || element.clientWidth === 0) return;
    if (element.clientWidth === size.width && element.clientHeight === size.height) return;
    size = { width: element.clientWidth, height: element.clientHeight };
    behavior.transform(selection, toTransform({ ...viewport, ...size }));
  });
  resizeObserver.observe(element);

  return {
    fitBounds(bounds, { isAnimated }) {
      const target = isAnimated ? selection.transition().duration(CAMERA_ANIMATION_MS) : selection;
      behavior.transform(target, toTransform(fitViewport(bounds, size)));
    },
    dispose() {
      resizeObserver.disconnect();
      selection.interrupt().on('.zoom', null);
    },
  };
}
