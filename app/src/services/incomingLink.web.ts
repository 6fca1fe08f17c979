import { createStore } from '../utils/store';

/** The address that opened the app. It stays in the address bar through sign-in. */
export const incomingLink = createStore<string | null>(window.location.href);

export function forgetIncomingLink() {
  incomingLink.set(null);
  window.history.replaceState(null, '', '/');
}
