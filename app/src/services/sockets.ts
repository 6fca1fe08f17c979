import { BEARER_PROTOCOL, type BareSocket } from '#contract';
import { sessionToken } from './api';
import { serverUrl } from './serverUrl';

export const openSocket = (path: string): BareSocket =>
  new WebSocket(serverUrl.replace(/^http/, 'ws') + path, [BEARER_PROTOCOL, sessionToken() ?? 'none']);
