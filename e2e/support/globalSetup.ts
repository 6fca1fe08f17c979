import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

const EXECUTABLE = path.join(import.meta.dirname, '../../bin/tryon-styling.js');

/** Starts the real executable on empty data, unless `E2E_URL` names a running server. */
export default async function startServer() {
  if (process.env.E2E_URL) return;
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'tryon-e2e-'));
  const server = spawn(process.execPath, [EXECUTABLE, 'serve'], {
    env: { ...process.env, DATA_DIR, DATABASE_URL: '', HOST: '', PORT: '0', RATE_LIMITS: 'off' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');

  for await (const line of createInterface(server.stdout)) {
    const address = line.match(/http:\/\/[\w.]+:\d+/)?.[0];
    if (!address) continue;
    process.env.E2E_URL = address;
    break;
  }
  if (!process.env.E2E_URL) throw new Error('The server stopped before it was ready');
  server.stdout.pipe(process.stdout);

  return async () => {
    server.kill();
    await exited;
    await rm(DATA_DIR, { recursive: true });
  };
}
