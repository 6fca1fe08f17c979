import type { Command } from 'commander';
import { FEATURES } from '../features.ts';
import { systemClock } from '../platform/clock.ts';
import type { Config } from '../platform/config.ts';
import { openContext } from '../platform/openContext.ts';
import { startPeriodicWork } from '../platform/periodic.ts';
import { startHttp, startJobs } from '../start.ts';

async function serve(config: Config): Promise<void> {
  const ctx = await openContext(config, FEATURES, systemClock);
  const { app, port } = await startHttp(ctx);
  await startJobs(ctx);
  const stopPeriodicWork = startPeriodicWork(ctx);
  console.log(`Ready at http://${config.HOST}:${port}`);
  await new Promise((resolve) => process.once('SIGTERM', resolve).once('SIGINT', resolve));
  await Promise.all([app.close(), stopPeriodicWork()]);
  await ctx.close();
}

export function addServeCommands(program: Command, config: () => Config): void {
  program
    .command('serve')
    .description('run the server')
    .action(() => serve(config()));
}
