import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { Context } from './context.ts';
import { openDatabase } from './database/index.ts';
import { openEngineProcess } from './engine/engineProcess.ts';
import { openEvents } from './events.ts';
import type { Feature } from './feature.ts';
import { openFileStore } from './files/index.ts';
import { openJobs } from './jobs.ts';
import { createLog } from './log.ts';

export type OpenContext = Context & { close(): Promise<void> };

export async function openContext(config: Config, features: Feature[], clock: Clock): Promise<OpenContext> {
  const log = createLog(config);
  const [database, files] = await Promise.all([openDatabase(config, log), openFileStore(config)]);
  const events = await openEvents(database, log);
  const queues = features.flatMap((feature) => feature.queues ?? []);
  const jobs = await openJobs(database, queues, events, log);
  const engine = openEngineProcess({
    modelsDir: config.MODELS_DIR,
    threads: config.ENGINE_THREADS,
    preload: true,
  });

  async function close() {
    await jobs.close();
    engine.stop();
    await database.close();
  }

  return { config, db: database.db, clock, files, events, jobs, engine, log, features, close };
}
