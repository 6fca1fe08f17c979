import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import pLimit from 'p-limit';
import { TRY_ON_TIME_LIMIT_SECONDS } from '#contract';
import { ENGINE_ENVIRONMENT, Refusal, type Engine, type EngineOptions } from '#engine';
import { AppError } from '../errors.ts';
import type { Answer, Call } from './protocol.ts';

export type EngineProcess = Engine & {
  /** The same engine, with calls that are given up, by killing the process if need be, once `signal` aborts. */
  until(signal: AbortSignal): EngineProcess;
  /** Starts the process unless it runs, and returns its id. */
  start(): number | undefined;
  /** For good: calls that still wait fail, and start no other process. */
  stop(): void;
};

function spawn(options: EngineOptions): ChildProcess {
  return fork(new URL('childEntry.js', import.meta.url), [JSON.stringify(options)], {
    env: { ...ENGINE_ENVIRONMENT, ...process.env },
    execArgv: [],
    serialization: 'advanced',
  });
}

const isAlive = ({ killed, exitCode, signalCode }: ChildProcess) =>
  !killed && exitCode === null && !signalCode;

async function ask(child: ChildProcess, call: Call, deadline: AbortSignal): Promise<unknown> {
  const settled = new AbortController();
  const { signal } = settled;
  deadline.addEventListener('abort', () => child.kill('SIGKILL'), { signal });
  const died = once(child, 'exit', { signal }).then(() => [{ failure: 'The engine process ended' }]);
  // If sending fails the process has gone, which `died` reports.
  child.send(call, () => undefined);
  const [answer] = (await Promise.race([once(child, 'message', { signal }), died]).finally(() =>
    settled.abort(),
  )) as [Answer];

  if ('result' in answer) return answer.result;
  if ('refusal' in answer) throw new Refusal(answer.refusal);
  throw new AppError(deadline.aborted ? 'timed_out' : 'engine_failed', undefined, {
    cause: new Error(answer.failure),
  });
}

/**
 * The engine in a child process, one call at a time. Inference blocks its thread and cannot be interrupted, so
 * a time-out kills the process; the next call starts another.
 */
export function openEngineProcess(options: EngineOptions): EngineProcess {
  const inTurn = pLimit(1);
  let child: ChildProcess | undefined;
  let isStopped = false;

  const running = () => (child = child && isAlive(child) ? child : spawn(options));

  function until(signal?: AbortSignal): EngineProcess {
    const remote = <Method extends keyof Engine>(method: Method) =>
      ((...args: unknown[]) => {
        const deadline = signal ?? AbortSignal.timeout(TRY_ON_TIME_LIMIT_SECONDS * 1000);
        return inTurn(() => {
          if (deadline.aborted) throw new AppError('timed_out');
          if (isStopped) throw new AppError('engine_failed');
          return ask(running(), { method, args }, deadline);
        });
      }) as Engine[Method];

    return {
      checkBody: remote('checkBody'),
      prepareBody: remote('prepareBody'),
      analyseGarment: remote('analyseGarment'),
      prepareGarment: remote('prepareGarment'),
      dress: remote('dress'),
      requireWearable: remote('requireWearable'),
      readBrand: remote('readBrand'),
      readCareLabel: remote('readCareLabel'),
      until,
      start: () => running().pid,
      stop() {
        isStopped = true;
        child?.kill('SIGKILL');
      },
    };
  }

  return until();
}
