/** `danger` is a keep-out zone. `caution` is everything else that a rider must hear about. */
export type AlarmLevel = 'danger' | 'caution';

/** Sound and vibration that reach a rider whose phone is locked, silenced and in a pocket. */
export interface AlarmService {
  /** Lasts under a second, and lowers other audio meanwhile. */
  playTone: (level: AlarmLevel) => void;
  /** Lasts under two seconds. */
  playVibration: (level: AlarmLevel) => void;
  stopAlarm: () => void;
}

export const ALARM_TONE_ASSETS: Record<AlarmLevel, number> = {
  danger: require('@/assets/alarm-danger.wav'),
  caution: require('@/assets/alarm-caution.wav'),
};
