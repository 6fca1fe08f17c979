import { Command } from 'commander';
import packageJson from '../../../package.json' with { type: 'json' };
import type { Config } from '../platform/config.ts';
import { addTryOnCommand, TRY_ON_COMMAND } from './tryOnCommand.ts';

/** `config` is read only once a command runs, so that help works whatever the settings are. */
export async function createProgram(config: () => Config, commandName?: string): Promise<Command> {
  const program = new Command(packageJson.name)
    .description(packageJson.description)
    .version(packageJson.version)
    .showHelpAfterError('Add --help to see the options.');
  addTryOnCommand(program, config);
  // Trying on files needs none of the server, which takes a while to load.
  if (commandName === TRY_ON_COMMAND) return program;

  const [serve, operator] = await Promise.all([import('./serve.ts'), import('./operator.ts')]);
  serve.addServeCommands(program, config);
  operator.addOperatorCommands(program, config);
  return program;
}
