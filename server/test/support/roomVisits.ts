import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { visit } from './rooms.ts';

export const soon = (read) => expect.poll(read, { timeout: 30_000, interval: 10 });

export async function enter({ url }, member, room) {
  const { client, drop } = visit(url, member, room);
  onTestFinished(() => client.stop());
  await soon(() => client.getState().connection).not.toBe('connecting');
  return {
    client,
    drop,
    state: client.getState,
    seen: () => client.getState().content,
    texts: () => client.getState().content.messages.map(({ text }) => text),
    say: (text) => client.say(randomUUID(), text),
    react: ({ id }, kind) => client.act({ type: 'reaction.toggle', canvasObjectId: id, kind }),
    rate: ({ id }, stars) => client.act({ type: 'selfie.rate', canvasObjectId: id, stars }),
  };
}

export async function rawSocket(member, path) {
  const events = [];
  const socket = await member.socket(path, (event) => events.push(event));
  onTestFinished(() => socket.terminate());
  return { socket, events, codes: () => events.flatMap(({ code }) => code ?? []) };
}
