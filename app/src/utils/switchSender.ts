type Options<Answer> = {
  send: (key: string, on: boolean) => Promise<Answer>;
  /** The server has answered the last wish. */
  onSettled: (key: string, answer: Answer) => void;
  /** `held` is what the server last agreed to. */
  onFailed: (key: string, held: boolean, error: unknown) => void;
};

/**
 * Tells the server about on/off switches, such as likes, with one request in flight for each key.
 * Flips made meanwhile collapse into the last one, so answers can never arrive out of order.
 */
export function createSwitchSender<Answer>({ send, onSettled, onFailed }: Options<Answer>) {
  const wishes = new Map<string, boolean>();

  async function drain(key: string, first: boolean): Promise<void> {
    let held = !first;
    try {
      let answer: Answer;
      do {
        answer = await send(key, !held);
        held = !held;
      } while (wishes.get(key) !== held);
      onSettled(key, answer);
    } catch (error) {
      onFailed(key, held, error);
    } finally {
      wishes.delete(key);
    }
  }

  return (key: string, on: boolean): void => {
    const draining = wishes.has(key);
    wishes.set(key, on);
    if (!draining) void drain(key, on);
  };
}
