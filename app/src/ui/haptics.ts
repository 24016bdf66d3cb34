import * as Haptics from 'expo-haptics';

// A haptic is never the only signal, so one that fails is of no consequence.
const quietly = (play: () => Promise<void>) => () => void play().catch(() => undefined);

export const haptics = {
  tap: quietly(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  tick: quietly(() => Haptics.selectionAsync()),
  success: quietly(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: quietly(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
