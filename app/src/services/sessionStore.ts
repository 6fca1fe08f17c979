import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Session, User } from '#contract';
import { secretStore } from './secretStore';

const TOKEN_KEY = 'session.token';
const USER_KEY = 'session.user';

/** Both halves are needed: the iOS keychain outlives the app, and a fresh install starts signed out. */
export async function readSession(): Promise<Session | null> {
  const [token, user] = await Promise.all([secretStore.getItem(TOKEN_KEY), AsyncStorage.getItem(USER_KEY)]);
  return token && user ? { token, user: JSON.parse(user) as User } : null;
}

export async function storeSession({ token, user }: Session) {
  await Promise.all([
    secretStore.setItem(TOKEN_KEY, token),
    AsyncStorage.setItem(USER_KEY, JSON.stringify(user)),
  ]);
}

export async function removeSession() {
  await Promise.all([secretStore.removeItem(TOKEN_KEY), AsyncStorage.removeItem(USER_KEY)]);
}
