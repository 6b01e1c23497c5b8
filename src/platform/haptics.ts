import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export interface Haptics {
  playImpact(): void;
  playSuccess(): void;
}

export const deviceHaptics: Haptics = {
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
