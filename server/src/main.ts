import { createProgram, explain } from './cli/program.ts';
import { readConfig } from './platform/config.ts';

try {
  const program = await createProgram(() => readConfig(process.env), process.argv[2]);
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
