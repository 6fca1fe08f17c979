import { afterAll, beforeAll } from 'vitest';
import { startServer, type TestServer } from './server.ts';

export { plainPicture } from './client.ts';
export { startServer };

/** A server for the whole test file. It is filled in before the first test. */
export function useServer(environment: NodeJS.ProcessEnv = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startServer(environment)));
  afterAll(() => server.stop());
  return server;
}
