// Runs a command, such as the server's tests, against a PostgreSQL and an S3 server that last as long as it does.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { canStartServices, startServices } from './services.ts';

if (!canStartServices)
  throw new Error('Set TEST_POSTGRES_BIN and TEST_SEAWEEDFS_BIN to the folders of pg_ctl and weed');

const [command, ...args] = process.argv.slice(2);
const services = await startServices();
const child = spawn(command, args, { env: { ...process.env, ...services.environment }, stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
await once(child, 'exit').finally(() => services.stop());
process.exitCode = child.exitCode ?? 1;
