import { ModelDownloadError } from '#engine';
import { createProgram } from './cli/program.ts';
import { readConfig } from './platform/config.ts';
import { OperatorError } from './platform/operatorError.ts';

try {
  const program = await createProgram(() => readConfig(process.env), process.argv[2]);
  await program.parseAsync();
} catch (error) {
  const isExplained = error instanceof OperatorError || error instanceof ModelDownloadError;
  console.error(isExplained ? error.message : error);
  process.exit(1);
}
