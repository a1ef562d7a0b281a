import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const EFFECTS = {
  selection: () => selectionAsync(),
  drag: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(effect: keyof typeof EFFECTS): void {
  // Rejects on a device without a vibration motor, where there is nothing to report.
  EFFECTS[effect]().catch(() => undefined);
}
