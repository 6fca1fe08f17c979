import pLimit, { type LimitFunction } from 'p-limit';

/** Makes work with the same key take turns, `atOnce` pieces at a time, within this process. */
export function createTurns(atOnce = 1) {
  const queues = new Map<string, { limit: LimitFunction; waiting: number }>();

  return async <Result>(key: string, work: () => Promise<Result>): Promise<Result> => {
    const queue = queues.get(key) ?? { limit: pLimit(atOnce), waiting: 0 };
    queues.set(key, queue);
    queue.waiting += 1;
    try {
      return await queue.limit(work);
    } finally {
      queue.waiting -= 1;
      if (!queue.waiting) queues.delete(key);
    }
  };
}
