import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// A device with no motor rejects, which is no reason to interrupt anyone. Browsers would buzz, not tick.
const feel = (play: () => Promise<void>) => () => {
  if (Platform.OS !== 'web') play().catch(() => undefined);
};

export const haptics = {
  select: feel(() => Haptics.selectionAsync()),
  tap: feel(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: feel(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  failure: feel(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
