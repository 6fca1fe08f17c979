import Constants from 'expo-constants';

const DEFAULT_PORT = 3000;

// In development the server runs on the computer that serves the bundle.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const serverUrl: string =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ?? `http://${developmentHost}:${DEFAULT_PORT}`;
