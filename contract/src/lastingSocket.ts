import { FINAL_CLOSE_CODES, type Heartbeat, HEARTBEAT_SECONDS } from './roomEvents.ts';

/** The part of the standard WebSocket that browsers, React Native and `ws` share. */
export type BareSocket = {
  send(text: string): void;
  close(): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { code?: number }) => void): void;
  addEventListener(type: 'error', listener: () => void): void;
};

export type Backoff = { firstMs: number; longestMs: number };

type Options<Event> = {
  connect: () => BareSocket;
  onEvent: (event: Event) => void;
  /** `final` means that the server refused for good, and no further attempt follows. */
  onDown: (final: boolean) => void;
  backoff?: Backoff;
};

const DEFAULT_BACKOFF: Backoff = { firstMs: 500, longestMs: 10_000 };
const SILENCE_LIMIT_MS = 2.5 * HEARTBEAT_SECONDS * 1000;

/** A WebSocket that reconnects with backoff, and gives up on a connection that has gone silent. */
export class LastingSocket<Event extends { type: string }> {
  private readonly options: Options<Event>;
  private socket: BareSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;

  constructor(options: Options<Event>) {
    this.options = options;
  }

  start(): void {
    this.stop();
    const socket = this.options.connect();
    this.socket = socket;
    this.watchForSilence();
    socket.addEventListener('message', ({ data }) => {
      if (this.socket === socket) this.receive(JSON.parse(String(data)) as Event | Heartbeat);
    });
    socket.addEventListener('close', ({ code }) => {
      if (this.socket === socket) this.lose(code);
    });
    // Every error is followed by a close.
    socket.addEventListener('error', () => {});
  }

  stop(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    this.socket = null;
    socket?.close();
  }

  send(event: object): void {
    this.socket?.send(JSON.stringify(event));
  }

  private receive(event: Event | Heartbeat): void {
    this.failures = 0;
    this.watchForSilence();
    if (event.type !== 'heartbeat') this.options.onEvent(event as Event);
  }

  private watchForSilence(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.lose(), SILENCE_LIMIT_MS);
  }

  private lose(closeCode?: number): void {
    this.stop();
    const final = Object.values(FINAL_CLOSE_CODES).some((code) => code === closeCode);
    if (!final) this.timer = setTimeout(() => this.start(), this.nextDelay());
    this.options.onDown(final);
  }

  private nextDelay(): number {
    const { firstMs, longestMs } = this.options.backoff ?? DEFAULT_BACKOFF;
    const ceiling = Math.min(longestMs, firstMs * 2 ** this.failures++);
    // The random half keeps a restarted server's clients from all returning at once.
    return (ceiling * (1 + Math.random())) / 2;
  }
}
