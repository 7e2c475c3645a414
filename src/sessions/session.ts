import type { Schemas } from '@/api/client';

export type OwnSession = Schemas['OwnSession'];
export type ListedSession = Schemas['ListedSession'];
export type WakeMet = Schemas['WakeMet'];
export type SessionPeriod = Schemas['SessionPeriod'];
export type TruncationReason = Schemas['TruncationReason'];
export type ReportReason = Schemas['ReportReason'];

export type TrackStatistics = Pick<OwnSession, 'durationS' | 'distanceM' | 'avgKn' | 'topKn'>;

/** What the device knows of a session by itself. `lat` and `lon` lie on its track. */
export type SessionOverview = TrackStatistics &
  Pick<OwnSession, 'id' | 'startedAt' | 'endedAt' | 'placeName' | 'lat' | 'lon'>;

/** An ended session whose track is still on the device. */
export interface DeviceSession extends SessionOverview {
  chunkCount: number;
  /** Server time minus the time of the fixes. Absent if the server was never reached during the ride. */
  clockOffsetMs?: number;
  /** The time of the fixes minus the device's time. Absent if they agreed. */
  fixLeadMs?: number;
  ownBoatMmsi?: number;
  /** Absent if the rider ended the recording. */
  truncationReason?: TruncationReason;
}
