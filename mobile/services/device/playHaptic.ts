import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTICS = {
  found: () => impactAsync(ImpactFeedbackStyle.Heavy),
  saved: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(kind: keyof typeof HAPTICS): void {
  // Many tablets have no vibration motor, and every haptic has a visible counterpart.
  HAPTICS[kind]().catch(() => undefined);
}
