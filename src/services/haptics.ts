import * as Haptics from 'expo-haptics';

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface HapticsService {
  playEffect: (effect: HapticEffect) => void;
}

const PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const deviceHaptics: HapticsService = {
  playEffect: (effect) => void PLAYERS[effect](),
};
