// Plain JavaScript with no imports from packages: this runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.join(import.meta.dirname, '..');

/**
 * Runs a shell command in the checkout and ends this process if it fails.
 * @param {string} command
 */
export function run(command) {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };
  // Its output goes to stderr, so that set-up never mixes with the output of the command that needed it.
  const { status } = spawnSync(command, { cwd: ROOT, env, shell: true, stdio: ['ignore', 2, 2] });
  if (status === 0) return;
  console.error(`Set-up failed at: ${command}\nFix the cause shown above and run the same command again.`);
  process.exit(status ?? 1);
}

/**
 * @param {string} entry
 * @returns {string[]}
 */
function filesIn(entry) {
  if (!existsSync(entry)) return [];
  if (!statSync(entry).isDirectory()) return [entry];
  return readdirSync(entry)
    .filter((name) => !['node_modules', 'dist', 'test', 'ios', 'android'].includes(name) && name[0] !== '.')
    .sort()
    .flatMap((name) => filesIn(path.join(entry, name)));
}

/**
 * Does the work unless `stamp` shows that it was last done with the same inputs.
 * @param {{ stamp: string, inputs: string[], settings?: string }} step
 * @param {() => void} work
 */
export function unlessDone({ stamp, inputs, settings = '' }, work) {
  const hash = createHash('sha256').update(settings);
  for (const file of inputs.flatMap((input) => filesIn(path.join(ROOT, input)))) {
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  const fingerprint = hash.digest('hex');
  const stampFile = path.join(ROOT, stamp);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === fingerprint) return;
  work();
  mkdirSync(path.dirname(stampFile), { recursive: true });
  writeFileSync(stampFile, fingerprint);
}
