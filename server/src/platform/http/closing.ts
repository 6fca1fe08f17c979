import { setMaxListeners } from 'node:events';
import type { Routes } from './routes.ts';

/** Sets `app.closing`, and has each connection end with its last answer instead of lingering in keep-alive. */
export function drainOnClose(app: Routes): void {
  const closing = new AbortController();
  setMaxListeners(0, closing.signal);
  app.decorate('closing', closing.signal);

  app.addHook('preClose', (done) => {
    closing.abort();
    done();
  });
  app.addHook('onResponse', (_request, _reply, done) => {
    if (closing.signal.aborted) setImmediate(() => app.server.closeIdleConnections());
    done();
  });
}
