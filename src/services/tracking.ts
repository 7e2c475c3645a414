import type { PositionFix } from './location';

/** Receives the fixes since its last call, oldest first. */
export type FixListener = (fixes: PositionFix[]) => void;

/** A stream of about one fix a second, which continues while the phone is locked or another app is in front. */
export interface TrackingService {
  /**
   * Starts the stream, or subscribes again if it is running. With `shouldPrompt`, Android first offers to turn
   * location on. Android rejects the call while the app is in the background, and a running stream continues.
   */
  startTracking: (listener: FixListener, options: { shouldPrompt: boolean }) => Promise<void>;
  stopTracking: () => Promise<void>;
}
