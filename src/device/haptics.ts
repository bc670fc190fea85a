import * as Haptics from 'expo-haptics';

export function triggerSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

export function triggerScanHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}

export function triggerSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function triggerErrorHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}
