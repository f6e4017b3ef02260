import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  shutter: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  record: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  save: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  delete: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(event: keyof typeof FEEDBACK): void {
  // A phone without a vibration motor rejects, and the action goes on without feedback.
  FEEDBACK[event]().catch(() => undefined);
}
