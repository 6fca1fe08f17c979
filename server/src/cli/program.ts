import { Command } from 'commander';
import packageJson from '../../../package.json' with { type: 'json' };
import type { Config } from '../platform/config.ts';
import { OperatorError } from '../platform/operatorError.ts';

export const explain = (error: unknown): unknown => (error instanceof OperatorError ? error.message : error);

export async function createProgram(config: () => Config, _commandName?: string): Promise<Command> {
  const program = new Command(packageJson.name)
    .description(packageJson.description)
    .version(packageJson.version);
  (await import('./serve.ts')).addServeCommands(program, config);
  return program;
}
