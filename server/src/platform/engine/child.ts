import { openEngine, Refusal, type EngineOptions } from '#engine';
import type { Answer, Call } from './protocol.ts';

const opening = openEngine(JSON.parse(process.argv[2]) as EngineOptions);

async function answer({ method, args }: Call): Promise<Answer> {
  try {
    const engine = await opening;
    return { result: await (engine[method] as (...args: unknown[]) => Promise<unknown>)(...args) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error.code };
    return { failure: error instanceof Error ? String(error.stack) : String(error) };
  }
}

process.on('message', (call: Call) => void answer(call).then((message) => process.send?.(message)));
process.on('disconnect', () => process.exit());
// Ctrl-C reaches the whole process group, and the parent still needs this process to finish its job.
process.on('SIGINT', () => undefined);
process.on('SIGTERM', () => undefined);
