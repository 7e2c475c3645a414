import type { Viewport } from '@/map/projection';
import { createContext, use } from 'react';

/** Changes on every frame of a pan or zoom. */
export const LiveViewportContext = createContext<Viewport | null>(null);

export function useLiveViewport(): Viewport {
  const viewport = use(LiveViewportContext);
  if (!viewport) throw new Error('A marker or polyline must be a descendant of BrowserMapView');
  return viewport;
}
