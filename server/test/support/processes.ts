import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const EXECUTABLE = fileURLToPath(new URL('../../../bin/tryon-styling.js', import.meta.url));

// Only what is named is passed on, so that a developer's own DATABASE_URL is never touched.
function launch(args: string[], environment: NodeJS.ProcessEnv, cwd?: string) {
  const { PATH, HOME, XDG_CACHE_HOME, MODELS_DIR } = process.env;
  const env = { PATH, HOME, XDG_CACHE_HOME, MODELS_DIR, PORT: '0', RATE_LIMITS: 'off', ...environment };
  return spawn(process.execPath, [EXECUTABLE, ...args], { env, cwd });
}

export async function runCommand(args: string[], environment: NodeJS.ProcessEnv = {}, cwd?: string) {
  const child = launch(args, environment, cwd);
  const [stdout, stderr] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
  return { code: child.exitCode, stdout, stderr };
}

/** Sends the signal unless the process has ended, and returns its exit code. */
export async function endProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<number | null> {
  if (child.exitCode === null && child.kill(signal)) await once(child, 'exit');
  return child.exitCode;
}

/** `serve` or `worker` as a process of its own, once it is ready. */
export async function startProcess(args: string[], environment: NodeJS.ProcessEnv) {
  const child = launch(args, environment);
  let log = '';
  child.stderr.on('data', (chunk: Buffer) => (log += chunk.toString()));
  const exited = once(child, 'exit').then(() => Promise.reject(new Error(`${args[0]} ended early:\n${log}`)));
  const [line] = (await Promise.race([once(createInterface(child.stdout), 'line'), exited])) as [string];

  return {
    pid: Number(child.pid),
    url: line.replace('Ready at ', ''),
    log: () => log,
    end: (signal: NodeJS.Signals = 'SIGKILL') => endProcess(child, signal),
  };
}

/** The resident memory of a process and its children, in megabytes. */
export function memoryOf(pid: number): number {
  const rows = execFileSync('ps', ['-A', '-o', 'pid=,ppid=,rss='], { encoding: 'utf8' }).trim().split('\n');
  const family = rows
    .map((row) => row.trim().split(/\s+/).map(Number))
    .filter(([id, parent]) => id === pid || parent === pid);
  return family.reduce((sum, [, , kilobytes]) => sum + kilobytes, 0) / 1024;
}
