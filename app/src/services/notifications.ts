import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { i18n } from './i18n';

const CHANNEL = 'invites';
const ASKED_KEY = 'notifications.asked';

// While the app is in front it shows a toast of its own, so the system only adds to its list.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

/** Asks once. After a refusal, invites show in the app only. */
export async function askToNotify(): Promise<void> {
  // Android reports a permission that was never asked for as denied, so the app has to remember.
  if (await AsyncStorage.getItem(ASKED_KEY)) return;
  // Android asks for permission only once a channel exists. On iOS this does nothing.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('rooms:list.invites'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await AsyncStorage.setItem(ASKED_KEY, 'yes');
  await Notifications.requestPermissionsAsync();
}

export async function notify(id: string, body: string): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { body },
    trigger: { channelId: CHANNEL },
  });
}

/** Also covers the tap that launched the app. Returns a function that stops listening. */
export function onNotificationTap(handle: () => void): () => void {
  const take = () => {
    Notifications.clearLastNotificationResponse();
    handle();
  };
  if (Notifications.getLastNotificationResponse()) take();
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}
