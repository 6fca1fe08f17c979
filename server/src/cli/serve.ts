import { isIPv6 } from 'node:net';
import type { Command } from 'commander';
import { FEATURES } from '../features.ts';
import { systemClock } from '../platform/clock.ts';
import type { Config } from '../platform/config.ts';
import { openContext } from '../platform/openContext.ts';
import { OperatorError } from '../platform/operatorError.ts';
import { startPeriodicWork } from '../platform/periodic.ts';
import { startHttp, startJobs } from '../start.ts';
import { fetchModels } from './models.ts';
import { acceptOperatorCommands } from './operatorSocket.ts';

const DRAIN_MILLISECONDS = 25_000;
const EVERY_ADDRESS = ['0.0.0.0', '::'];

function localUrl(host: string, port: number): string {
  if (EVERY_ADDRESS.includes(host)) return `http://localhost:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

// Signals after the first are ignored: npm passes on the Ctrl-C that the terminal has already delivered.
const stopSignal = () => new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

async function run(config: Config, roles: { http: boolean; jobs: boolean }): Promise<void> {
  await fetchModels(config.MODELS_DIR);
  const ctx = await openContext(config, FEATURES, systemClock);
  // pg-boss does not await its bookkeeping, whose failure during a database restart must not end the process.
  process.on('unhandledRejection', (err) => ctx.log.error({ err }, 'A background task failed'));
  const stopping = stopSignal();
  ctx.engine.start();

  const http = roles.http ? await startHttp(ctx) : undefined;
  if (roles.jobs) await startJobs(ctx);
  const stops = [startPeriodicWork(ctx), await acceptOperatorCommands(ctx)];
  console.log(http ? `Ready at ${localUrl(config.HOST, http.port)}` : 'Ready for jobs');

  await stopping;
  console.log('Finishing the work in hand');
  setTimeout(() => process.exit(1), DRAIN_MILLISECONDS).unref();
  await Promise.all([http?.app.close(), ctx.jobs.close(), ...stops.map((stop) => stop())]);
  await ctx.close();
  // pg-boss leaves timers behind.
  process.exit();
}

function requireSharedDatabase(config: Config, what: string): Config {
  if (config.DATABASE_URL) return config;
  throw new OperatorError(
    `${what} needs DATABASE_URL: only one process can use the embedded database, and \`serve\` runs its own jobs.`,
  );
}

export function addServeCommands(program: Command, config: () => Config): void {
  program
    .command('serve')
    .description('run the API and the web app, and work on try-ons')
    .option('--no-jobs', 'leave queued try-ons to `worker` processes')
    .action(({ jobs }: { jobs: boolean }) =>
      run(jobs ? config() : requireSharedDatabase(config(), '--no-jobs'), { http: true, jobs }),
    );

  program
    .command('worker')
    .description('only work on try-ons, beside servers on the same PostgreSQL and store')
    .action(() => run(requireSharedDatabase(config(), 'A worker'), { http: false, jobs: true }));
}
