import { once } from 'node:events';
import { chmod, rm } from 'node:fs/promises';
import { createServer, request, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import type { Config } from '../platform/config.ts';
import type { Context } from '../platform/context.ts';
import { AppError, found } from '../platform/errors.ts';
import { OperatorError } from '../platform/operatorError.ts';

/*
 * Only one process can open the embedded database. While a server has it, the operator's commands reach that
 * server through a socket in DATA_DIR, which only the same system user can open.
 */

const MAX_SOCKET_PATH_BYTES = 100;

export type Order = { usage: string; args: string[] };
export type Outcome = { done: boolean; text: string };

function socketPathOf({ DATABASE_URL, DATA_DIR }: Config): string | undefined {
  const path = join(DATA_DIR, 'operator.sock');
  const isPossible = process.platform !== 'win32' && Buffer.byteLength(path) <= MAX_SOCKET_PATH_BYTES;
  return isPossible && !DATABASE_URL ? path : undefined;
}

export async function carryOut(ctx: Context, { usage, args }: Order): Promise<Outcome> {
  const command = ctx.features
    .flatMap((feature) => feature.commands ?? [])
    .find((entry) => entry.usage === usage);
  try {
    return { done: true, text: await found(command).run(ctx, ...args) };
  } catch (err) {
    if (err instanceof AppError && err.code === 'not_found')
      return { done: false, text: `Not found: ${args[0]}` };
    if (!(err instanceof OperatorError)) ctx.log.error({ err }, `${usage} failed`);
    return { done: false, text: (err as Error).message };
  }
}

/** Returns the way to stop. */
export async function acceptOperatorCommands(ctx: Context): Promise<() => unknown> {
  const path = socketPathOf(ctx.config);
  const server = createServer((incoming, response) => {
    void json(incoming).then(async (order) =>
      response.end(JSON.stringify(await carryOut(ctx, order as Order))),
    );
  });
  if (path) {
    // The lock is held by now, so a socket that is still there was left by a crash.
    await rm(path, { force: true });
    await once(server.listen(path), 'listening')
      .then(() => chmod(path, 0o600))
      .catch((err: unknown) =>
        ctx.log.warn({ err }, 'Operator commands will need this server to be stopped'),
      );
  }
  return () => server.close();
}

/** Nothing if no server is listening. */
export async function sendToServer(config: Config, order: Order): Promise<Outcome | undefined> {
  const socketPath = socketPathOf(config);
  if (!socketPath) return undefined;
  try {
    const sent = request({ socketPath, method: 'POST', agent: false }).end(JSON.stringify(order));
    const [response] = (await once(sent, 'response')) as [IncomingMessage];
    return (await json(response)) as Outcome;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall === 'connect') return undefined;
    throw error;
  }
}
