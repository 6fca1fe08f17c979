import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';

/** Tells react-query about the network and the foreground. In a browser it listens by itself. */
export function watchConnection() {
  if (Platform.OS === 'web') {
    onlineManager.setOnline(navigator.onLine);
    return;
  }
  // The probe would call Google, and a server on the home network needs no internet.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}
