import { resolve } from 'node:path';
import type { Command } from 'commander';
import { FEATURES } from '../features.ts';
import { systemClock } from '../platform/clock.ts';
import type { Config } from '../platform/config.ts';
import { openContext } from '../platform/openContext.ts';
import { OperatorError } from '../platform/operatorError.ts';
import { carryOut, sendToServer, type Order, type Outcome } from './operatorSocket.ts';

const PATH_ARGUMENTS = ['file', 'folder'];

async function carryOutHere(config: Config, order: Order): Promise<Outcome> {
  const ctx = await openContext(config, FEATURES, systemClock);
  return carryOut(ctx, order).finally(() => ctx.close());
}

// A running server may have another working directory.
const argumentsOf = ({ args, registeredArguments }: Command) =>
  args.map((value, index) =>
    PATH_ARGUMENTS.includes(registeredArguments[index].name()) ? resolve(value) : value,
  );

export function addOperatorCommands(program: Command, config: () => Config): void {
  for (const { usage, description } of FEATURES.flatMap((feature) => feature.commands ?? [])) {
    const command = program.command(usage).description(description);
    command.action(async () => {
      const order = { usage, args: argumentsOf(command) };
      const { done, text } = (await sendToServer(config(), order)) ?? (await carryOutHere(config(), order));
      if (!done) throw new OperatorError(text);
      console.log(text);
    });
  }
}
