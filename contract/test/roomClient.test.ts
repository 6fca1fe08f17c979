import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { FINAL_CLOSE_CODES, HEARTBEAT_SECONDS, RoomClient } from '#contract';

const message = (id) => ({ id, text: id });
const snapshot = (fields = {}) => ({
  type: 'room.snapshot',
  seq: 0,
  room: { status: 'open' },
  objects: [],
  reactions: [],
  ratings: [],
  messages: [],
  earlierCursor: null,
  ...fields,
});

function startClient(fetchMessages = vi.fn()) {
  const sockets = [];
  const connect = () => {
    const emitter = new EventEmitter();
    const socket = {
      sent: [],
      send: (text) => socket.sent.push(JSON.parse(text)),
      close: vi.fn(),
      addEventListener: (type, listener) => emitter.on(type, listener),
      deliver: (event) => emitter.emit('message', { data: JSON.stringify(event) }),
      drop: (code = 1006) => emitter.emit('close', { code }),
    };
    sockets.push(socket);
    return socket;
  };
  const client = new RoomClient({ connect, fetchMessages });
  client.start();
  return { client, sockets };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('waits longer after each failed attempt, up to ten seconds', () => {
  const { client, sockets } = startClient();
  for (const ceiling of [500, 1000, 2000, 4000, 8000, 10_000, 10_000]) {
    const [attempts, droppedAt] = [sockets.length, Date.now()];
    sockets.at(-1).drop();
    expect(client.getState().connection).toBe('offline');
    vi.advanceTimersToNextTimer();
    expect(sockets).toHaveLength(attempts + 1);
    expect(Date.now() - droppedAt).toBeGreaterThanOrEqual(ceiling / 2);
    expect(Date.now() - droppedAt).toBeLessThanOrEqual(ceiling);
  }
});

test('gives up a silent connection, and keeps one with a heartbeat', () => {
  const { client, sockets } = startClient();
  sockets[0].deliver(snapshot());
  for (let beat = 0; beat < 5; beat++) {
    vi.advanceTimersByTime(HEARTBEAT_SECONDS * 1000);
    sockets[0].deliver({ type: 'heartbeat' });
  }
  expect(client.getState().connection).toBe('live');
  vi.advanceTimersByTime(3 * HEARTBEAT_SECONDS * 1000);
  expect(client.getState().connection).toBe('offline');
  expect(sockets[0].close).toHaveBeenCalled();
});

test('forgets the room and stops trying once removed from it', () => {
  const { client, sockets } = startClient();
  sockets[0].deliver(snapshot());
  sockets[0].drop(FINAL_CLOSE_CODES.notMember);
  expect(vi.getTimerCount()).toBe(0);
  expect(client.getState()).toMatchObject({ connection: 'ended', content: null });
});

test('after a drop, resends in order only the messages that neither arrived nor were refused', () => {
  const { client, sockets } = startClient();
  sockets[0].deliver(snapshot());
  for (const id of ['arrived', 'refused', 'lost', 'also lost']) client.say(id, id);
  client.act({ type: 'reaction.toggle', canvasObjectId: 'look', kind: 'love' });
  sockets[0].deliver({ type: 'error', id: 'refused', code: 'events_too_fast', message: '' });
  sockets[0].drop();
  vi.advanceTimersToNextTimer();
  sockets[1].deliver(snapshot({ seq: 1, messages: [message('arrived')] }));
  expect(sockets[1].sent.map(({ id }) => id)).toEqual(['lost', 'also lost']);
  expect(client.getState().outbox.map(({ id }) => id)).toEqual(['refused', 'lost', 'also lost']);
});

test('adds a page of history once, however often it is asked for', async () => {
  const page = { items: [message('second'), message('first')], nextCursor: null };
  const { client, sockets } = startClient(vi.fn().mockResolvedValue(page));
  sockets[0].deliver(snapshot({ messages: [message('third')], earlierCursor: '3' }));
  await Promise.all([client.loadEarlier(), client.loadEarlier()]);
  expect(client.getState().content.messages.map(({ id }) => id)).toEqual(['first', 'second', 'third']);
});
