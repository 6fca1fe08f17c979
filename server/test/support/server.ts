import type { SignUp } from '#contract';
import { FEATURES } from '../../src/features.ts';
import { readConfig } from '../../src/platform/config.ts';
import type { Context } from '../../src/platform/context.ts';
import { openContext } from '../../src/platform/openContext.ts';
import { startHttp, startJobs } from '../../src/start.ts';
import { createClient, signUp } from './client.ts';
import { createStorage, type Storage } from './storage.ts';

/** Runs like the real clock, and can be moved forward. */
function createClock() {
  let ahead = 0;
  return {
    now: () => new Date(Date.now() + ahead),
    advance: (seconds: number) => void (ahead += seconds * 1000),
  };
}

async function listen(ctx: Context) {
  const { app, port } = await startHttp(ctx);
  const url = `http://127.0.0.1:${port}`;
  return {
    app,
    url,
    ctx,
    anonymous: createClient(url),
    signUp: (fields?: Partial<SignUp>) => signUp(url, fields),
    /** A client of this server for a member who signed up anywhere. */
    as: <Member extends { token: string }>(member: Member) => ({
      ...member,
      ...createClient(url, member.token),
    }),
  };
}

/** The real server on a free port. Rate limits are off unless asked for, and periodic work waits to be called. */
export async function startServer(environment: NodeJS.ProcessEnv = {}, given?: Storage) {
  const storage = given ?? (await createStorage());
  const { MODELS_DIR, LOG_LEVEL } = process.env;
  const config = readConfig({
    PORT: '0',
    RATE_LIMITS: 'off',
    MODELS_DIR,
    LOG_LEVEL,
    ...storage.environment,
    ...environment,
  });
  const clock = createClock();
  const ctx = await openContext(config, FEATURES, clock);
  const contexts = [ctx];
  const servers = [await listen(ctx)];
  await startJobs(ctx);

  return {
    ...servers[0],
    clock,
    /** The settings that lead a command to this server's data. */
    environment: storage.environment,
    /** Runs every periodic task, or the named one, whether or not it is due. */
    async runPeriodic(name?: string) {
      const tasks = FEATURES.flatMap((feature) => feature.periodic ?? []);
      for (const task of tasks) if (!name || task.name === name) await task.run(ctx);
    },
    /** Another server on the same data. It has its own connections, except on the embedded database. */
    async startPeer() {
      if (config.DATABASE_URL) contexts.unshift(await openContext(config, FEATURES, clock));
      servers.unshift(await listen(contexts[0]));
      return servers[0];
    },
    async stop() {
      await Promise.all(servers.map(({ app }) => app.close()));
      await Promise.all(contexts.map((context) => context.close()));
      await storage.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
