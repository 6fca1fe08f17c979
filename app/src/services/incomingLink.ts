import * as Linking from 'expo-linking';
import { createStore } from '../utils/store';

/** The address that opened the app. It waits here through sign-in, until the navigator follows it. */
export const incomingLink = createStore(Linking.getLinkingURL());

Linking.addEventListener('url', ({ url }) => incomingLink.set(url));

export const forgetIncomingLink = () => incomingLink.set(null);
