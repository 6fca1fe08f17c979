// Plain JavaScript with no imports from packages: this runs before anything is installed.
import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.join(import.meta.dirname, '..');

/** Expo needs no account and sends nothing. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };

// `npm install --global` of the git URL builds in a clone, and hands its own target down to these commands.
const IN_THE_CHECKOUT = {
  npm_config_global: 'false',
  npm_config_location: 'project',
  npm_config_prefix: ROOT,
};

/**
 * Runs a shell command in the checkout and ends this process if it fails.
 * @param {string} command
 */
export function run(command) {
  // Its output goes to stderr, so that set-up never mixes with the output of the command that needed it.
  const { status } = spawnSync(command, {
    cwd: ROOT,
    env: { ...EXPO_ENVIRONMENT, ...IN_THE_CHECKOUT },
    shell: true,
    stdio: ['ignore', 2, 2],
  });
  if (status === 0) return;
  console.error(`Set-up failed at: ${command}\nFix the cause shown above and run the same command again.`);
  process.exit(status ?? 1);
}
