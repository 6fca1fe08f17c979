import AsyncStorage from '@react-native-async-storage/async-storage';
import permissions from 'expo-notifications/build/NotificationPermissionsModule';
import scheduler from 'expo-notifications/build/NotificationScheduler';
import emitter from 'expo-notifications/build/NotificationsEmitterModule';
import { Platform } from 'react-native';
import { askToNotify, notify, onNotificationTap } from '../src/services/notifications';

// Only the native modules are replaced: the library's own JavaScript checks what the service passes.
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  __esModule: true,
  default: { getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() },
}));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  __esModule: true,
  default: { scheduleNotificationAsync: jest.fn() },
}));
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => ({
  __esModule: true,
  default: {
    addListener: () => ({ remove() {} }),
    removeListeners() {},
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
  },
}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  __esModule: true,
  default: { setNotificationChannelAsync: jest.fn() },
}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

it('asks for permission once', async () => {
  await askToNotify();
  await askToNotify();
  expect(permissions.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('raises a local notification at once, and none without permission', async () => {
  permissions.getPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValue({ granted: true });
  await notify('first', 'Denied');
  await notify('second', 'Allowed');
  const atOnce = Platform.OS === 'android' ? { type: 'channel', channelId: 'invites' } : null;
  expect(scheduler.scheduleNotificationAsync.mock.calls).toEqual([['second', { body: 'Allowed' }, atOnce]]);
});

it('follows the tap that launched the app, and clears it', () => {
  emitter.getLastNotificationResponse.mockReturnValueOnce({ notification: { request: { content: {} } } });
  const handle = jest.fn();
  onNotificationTap(handle)();
  expect(handle).toHaveBeenCalledTimes(1);
  expect(emitter.clearLastNotificationResponse).toHaveBeenCalled();
});
