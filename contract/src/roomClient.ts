import { type Backoff, type BareSocket, LastingSocket } from './lastingSocket.ts';
import type { Page } from './paging.ts';
import type { ClientEvent, RoomSnapshot, ServerEvent } from './roomEvents.ts';
import type { Message } from './rooms.ts';
import { addEarlierMessages, applyEvent, type Draft, type RoomState } from './roomState.ts';

type Options = {
  connect: () => BareSocket;
  fetchMessages: (cursor: string) => Promise<Page<Message>>;
  /** What to show until the server answers. */
  remembered?: RoomSnapshot;
  backoff?: Backoff;
};

export type CanvasEvent = Exclude<ClientEvent, { type: 'chat.send' }>;

/** One member's live copy of a room. `subscribe` and `getState` suit React's `useSyncExternalStore`. */
export class RoomClient {
  private readonly listeners = new Set<() => void>();
  private readonly socket: LastingSocket<ServerEvent>;
  private readonly fetchMessages: Options['fetchMessages'];
  private state: RoomState;

  constructor({ connect, fetchMessages, remembered, backoff }: Options) {
    this.fetchMessages = fetchMessages;
    this.state = { connection: 'connecting', content: remembered ?? null, outbox: [], refusal: null };
    this.socket = new LastingSocket({
      connect,
      backoff,
      onEvent: (event) => this.receive(event),
      onDown: (final) =>
        this.update(final ? { connection: 'ended', content: null } : { connection: 'offline' }),
    });
  }

  readonly getState = (): RoomState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  start(): void {
    if (this.state.connection === 'live') return;
    this.socket.start();
  }

  stop(): void {
    this.socket.stop();
    if (this.state.connection !== 'ended') this.update({ connection: 'offline' });
  }

  /** Sends a message, and again after each reconnection until the server has it. Repeat the id to retry. */
  say(id: string, text: string): void {
    const draft: Draft = { id, text, writtenAt: new Date().toISOString(), refused: false };
    this.update({ outbox: [...this.state.outbox.filter((old) => old.id !== id), draft], refusal: null });
    this.transmit({ type: 'chat.send', id, text });
  }

  /** Unlike a message this is sent once: a late move would undo newer ones, and a second toggle the first. */
  act(event: CanvasEvent): void {
    this.dismissRefusal();
    this.transmit(event);
  }

  dismissRefusal(): void {
    if (this.state.refusal) this.update({ refusal: null });
  }

  async loadEarlier(): Promise<void> {
    const cursor = this.state.content?.earlierCursor;
    if (!cursor) return;
    const page = await this.fetchMessages(cursor);
    this.update(addEarlierMessages(this.state, cursor, page));
  }

  private transmit(event: ClientEvent): void {
    if (this.state.connection === 'live') this.socket.send(event);
  }

  private receive(event: ServerEvent): void {
    const reconnected = event.type === 'room.snapshot' && this.state.connection !== 'live';
    this.update(applyEvent(this.state, event));
    if (!reconnected) return;
    for (const { id, text, refused } of this.state.outbox) {
      if (!refused) this.transmit({ type: 'chat.send', id, text });
    }
  }

  private update(change: Partial<RoomState>): void {
    this.state = { ...this.state, ...change };
    for (const listener of this.listeners) listener();
  }
}
