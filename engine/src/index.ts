import type { Engine, EngineOptions } from './types.ts';

export { ModelDownloadError } from './models/download.ts';
export * from './models/ensure.ts';
export * from './photo/index.ts';
export { orRefusal, Refusal } from './refusal.ts';
export type * from './types.ts';
export { ENGINE_VERSION } from './version.ts';

/**
 * For the environment of a process that runs the engine. By default glibc gives every thread a heap of its own and
 * returns little of each, which costs the engine about 200 MB.
 */
export const ENGINE_ENVIRONMENT = { MALLOC_ARENA_MAX: '1' };

/** The networks' runtimes load only here, so that a process that never dresses anyone does not pay for them. */
export async function openEngine(options: EngineOptions): Promise<Engine> {
  const { createEngine } = await import('./engine.ts');
  return createEngine(options);
}
