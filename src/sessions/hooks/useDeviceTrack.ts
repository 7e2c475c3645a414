import { useQuery } from '@tanstack/react-query';
import { readTrack, type TrackPoint } from '@/sessions/recording/track-storage';
import { removeBadFixes } from '@/sessions/track-statistics';

/** Returns a track that is stored on the device, without its bad fixes. Undefined until it has been read. */
export function useDeviceTrack(sessionId: string, chunkCount: number): TrackPoint[] | undefined {
  return useQuery({
    queryKey: ['device-track', sessionId, chunkCount],
    queryFn: async () => removeBadFixes(await readTrack(sessionId, chunkCount)),
    staleTime: Infinity,
  }).data;
}
