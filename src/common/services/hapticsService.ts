import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export type HapticEffect = 'selection' | 'success' | 'error';

export interface HapticsService {
  play(effect: HapticEffect): void;
}

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const hapticsService: HapticsService = {
  play(effect) {
    // A device without a vibration motor rejects, and the action that asked has not failed.
    EFFECT_PLAYERS[effect]().catch(() => undefined);
  },
};
