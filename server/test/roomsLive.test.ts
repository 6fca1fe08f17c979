import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { CANVAS_SCALE, REACTION_KINDS, roomSocketPath, SOCKET_BURST } from '#contract';
import { garmentPhoto } from '../../fixtures/garments.ts';
import { DAY } from '../src/platform/clock.ts';
import { useServer } from './support/index.ts';
import { plainItem, postSelfie, roomOf } from './support/rooms.ts';
import { enter, rawSocket, soon } from './support/roomVisits.ts';
import { addBodyPhoto, fromPhoto, tryOnToEnd } from './support/tryOns.ts';

const server = useServer();

let ann, bob, cat, members;
beforeAll(async () => {
  members = await Promise.all(Array.from({ length: 10 }, () => server.signUp()));
  [ann, bob, cat] = members;
});

test('members on different servers share the canvas, votes and chat', async () => {
  const room = await roomOf([ann, bob, cat]);
  const peer = await server.startPeer();
  const [here, there] = [await enter(server, ann, room), await enter(peer, peer.as(bob), room)];
  const selfie = await postSelfie(ann, room);
  there.client.act({ type: 'canvas.move', id: selfie.id, x: 0.1, y: 0.9, scale: 1.5, z: 7 });
  for (const kind of ['queen', 'fire', 'fire']) there.react(selfie, kind);
  for (const stars of [2, 5]) there.rate(selfie, stars);
  // Too many bytes for one NOTIFY.
  const families = '👩‍👩‍👧‍👦'.repeat(1000);
  for (const text of [' <b>hi</b> ', families, 'done']) there.say(text);

  await soon(here.texts).toEqual(['<b>hi</b>', families, 'done']);
  expect(here.seen()).toMatchObject({
    objects: [{ x: 0.1, y: 0.9, scale: 1.5, z: 7, movedBy: bob.id }],
    reactions: [{ kind: 'queen', userId: bob.id }],
    ratings: [{ stars: 5, userId: bob.id }],
  });
  expect((await enter(server, cat, room)).seen()).toEqual(here.seen());
  here.rate(selfie, 5);
  await soon(() => here.state().refusal?.code).toBe('not_rateable');
});

test('a message needs no id, and a scale out of range is brought into it', async () => {
  const room = await roomOf([ann, bob]);
  const { id } = await postSelfie(ann, room);
  const host = await enter(server, ann, room);
  const { socket } = await rawSocket(bob, roomSocketPath(room.id));
  socket.send(JSON.stringify({ type: 'canvas.move', id, x: 0.2, y: 0.3, scale: 5, z: 1 }));
  for (const text of ['Yes', 'Yes']) socket.send(JSON.stringify({ type: 'chat.send', text }));
  await soon(host.texts).toEqual(['Yes', 'Yes']);
  expect(host.seen().objects).toMatchObject([{ x: 0.2, y: 0.3, scale: CANVAS_SCALE.max }]);
});

test('a socket says nothing more once its member has signed out', async () => {
  const dan = await server.signUp();
  const room = await roomOf([ann, dan]);
  const { socket, events } = await rawSocket(dan, roomSocketPath(room.id));
  await soon(() => events.length).toBe(1);
  // It has not read the server's close yet, as on a slow network.
  socket.pause();
  await dan.post('/auth/logout');
  await sleep(200);
  socket.send(JSON.stringify({ type: 'chat.send', text: 'Still here' }));
  socket.resume();
  expect((await once(socket, 'close'))[0]).toBe(4401);
  await sleep(200);
  expect((await ann.get(`/rooms/${room.id}/messages`)).body.items).toEqual([]);
});

test('nobody places what is not theirs, or reaches into another room', async () => {
  const [room, other] = [await roomOf([ann, bob]), await roomOf([cat])];
  const item = await plainItem(ann);
  for (const sent of [
    { refType: 'item', refId: item.id },
    { refType: 'selfie', refId: item.imageUrl },
  ]) {
    expect((await bob.post(`/rooms/${room.id}/objects`, sent)).status).toBe(404);
  }
  const guest = await enter(server, bob, room);
  guest.react(await postSelfie(cat, other), 'love');
  await soon(() => guest.state().refusal?.code).toBe('not_found');
});

test('a repeated placement adds nothing, and a deleted item leaves the canvas', async () => {
  const room = await roomOf([ann, bob]);
  const guest = await enter(server, bob, room);
  const [top, bottom] = [await plainItem(ann), await plainItem(ann, 'bottoms')];
  const { body: outfit } = await ann.post('/outfits', { name: 'Look', itemIds: [top.id, bottom.id] });
  const sent = { id: randomUUID(), refType: 'outfit', refId: outfit.id, text: 'This one?' };
  await Promise.all([1, 2].map(() => ann.post(`/rooms/${room.id}/objects`, sent)));
  await ann.post(`/rooms/${room.id}/objects`, { refType: 'item', refId: top.id });
  const shown = () => guest.seen().objects.map(({ pieces }) => pieces.map(({ itemId }) => itemId));
  await soon(shown).toEqual([[top.id, bottom.id], [top.id]]);
  expect(guest.seen().messages).toMatchObject([{ text: 'This one?', attachmentRef: sent.id }]);
  expect((await bob.get(bottom.imageUrl)).status).toBe(200);

  await ann.delete(`/items/${top.id}`);
  await soon(shown).toEqual([[bottom.id]]);
  await ann.delete(`/outfits/${outfit.id}`);
  await soon(shown).toEqual([]);
  expect((await bob.get(bottom.imageUrl)).status).toBe(404);
});

test('a canvas keeps the picture that it was sent when the item gets another', async () => {
  const room = await roomOf([ann, bob]);
  const [top, bottom] = [await plainItem(ann), await plainItem(ann, 'bottoms')];
  const [sent, newer] = [await ann.upload(), await ann.upload()];
  await ann.patch(`/items/${top.id}`, { imageUrl: sent });
  const { body: outfit } = await ann.post('/outfits', { name: 'Look', itemIds: [top.id, bottom.id] });
  await ann.post(`/rooms/${room.id}/objects`, { refType: 'outfit', refId: outfit.id });
  await ann.patch(`/items/${top.id}`, { imageUrl: newer });
  server.clock.advance(2 * DAY);
  await server.runPeriodic('sweep-unused-pictures');
  expect([(await bob.get(sent)).status, (await bob.get(newer)).status]).toEqual([200, 404]);

  await ann.delete(`/items/${top.id}`);
  expect([(await bob.get(sent)).status, (await bob.get(bottom.imageUrl)).status]).toEqual([404, 200]);
});

test('a try-on is seen by the room that it was sent to, until it is deleted', async () => {
  const room = await roomOf([ann, bob]);
  const guest = await enter(server, bob, room);
  const bodyPhotoUrl = await addBodyPhoto(ann);
  const tryOn = await tryOnToEnd(ann, fromPhoto(await ann.upload(await garmentPhoto('t_shirt'))));
  await ann.post(`/rooms/${room.id}/objects`, { refType: 'tryon', refId: tryOn.id });
  await soon(() => guest.seen().objects).toMatchObject([{ photoUrl: tryOn.resultUrl }]);
  const statusOf = async (url) => (await bob.get(url)).status;
  expect([await statusOf(tryOn.resultUrl), await statusOf(bodyPhotoUrl)]).toEqual([200, 404]);

  await ann.delete(`/tryons/${tryOn.id}`);
  await soon(() => guest.seen().objects).toEqual([]);
  expect(await statusOf(tryOn.resultUrl)).toBe(404);
});

test('malformed, long, rapid and oversized events are refused without harming the room', async () => {
  const room = await roomOf([ann, bob]);
  const host = await enter(server, ann, room);
  const { socket, codes } = await rawSocket(bob, roomSocketPath(room.id));
  const chat = (text) => JSON.stringify({ type: 'chat.send', id: randomUUID(), text });
  for (const frame of ['{', 'null', chat(' '), chat('a\0b'), chat('x'.repeat(1001))]) socket.send(frame);
  await soon(codes).toEqual([...Array(4).fill('invalid_request'), 'message_too_long']);

  const flood = 3 * SOCKET_BURST;
  for (let sent = 0; sent < flood; sent++) socket.send(chat('again'));
  const refused = () => codes().filter((code) => code === 'events_too_fast').length;
  await soon(() => host.texts().length + refused()).toBe(flood);
  expect(refused()).toBeGreaterThan(0);

  const logged = vi.spyOn(process.stderr, 'write');
  onTestFinished(() => logged.mockRestore());
  socket.send(chat('x'.repeat(100_000)));
  expect((await once(socket, 'close'))[0]).toBe(1009);
  expect(logged.mock.calls.join()).not.toContain('"level":50');
  host.say('still here');
  await soon(() => host.texts().at(-1)).toBe('still here');
});

test('ten clients that act, drop and reconnect at random end up seeing the same room', async () => {
  const room = await roomOf(members);
  const peer = await server.startPeer();
  const items = await Promise.all(members.map((member) => plainItem(member)));
  await postSelfie(ann, room);
  const visitors = await Promise.all(
    members.map((member, seat) => enter(seat % 2 ? peer : server, member, room)),
  );
  const said = members.map(() => []);
  const actions = {
    say: (seat) => {
      said[seat].push(`${seat}.${said[seat].length}`);
      visitors[seat].say(said[seat].at(-1));
    },
    add: (seat) =>
      members[seat].post(`/rooms/${room.id}/objects`, { refType: 'item', refId: items[seat].id }),
    move: (seat, { id }, roll) =>
      visitors[seat].client.act({ type: 'canvas.move', id, x: roll / 99, y: 0.5, scale: 1, z: roll }),
    remove: (seat, { id, refType }) =>
      refType === 'item' && visitors[seat].client.act({ type: 'canvas.remove', id }),
    react: (seat, object, roll) => visitors[seat].react(object, REACTION_KINDS[roll % 4]),
    rate: (seat, object, roll) => visitors[seat].rate(object, 1 + (roll % 5)),
    drop: (seat) => visitors[seat].drop(),
  };
  const action = fc.constantFrom('say', 'say', 'say', 'move', 'react', ...Object.keys(actions));
  const step = fc.noBias(fc.tuple(fc.nat(9), action, fc.nat(99)));
  for (const [seat, name, roll] of fc.sample(step, { seed: 8, numRuns: 400 })) {
    const { objects } = visitors[seat].seen();
    await actions[name](seat, objects[roll % objects.length], roll);
    await sleep(roll % 4);
  }

  // A member's events run in order, so once these arrive nothing else is under way.
  for (const seat of members.keys()) actions.say(seat);
  await soon(() => visitors.every(({ state }) => state().outbox.length === 0)).toBe(true);
  const byJson = (list) => list.map((entry) => JSON.stringify(entry, Object.keys(entry).sort())).sort();
  async function whole({ client, seen }) {
    while (seen().earlierCursor) await client.loadEarlier();
    const { objects, reactions, ratings, ...rest } = seen();
    return { ...rest, objects: byJson(objects), reactions: byJson(reactions), ratings: byJson(ratings) };
  }
  const stored = await whole(await enter(server, ann, room));
  for (const visitor of visitors) await soon(() => whole(visitor)).toEqual(stored);
  const textsOf = ({ id }) =>
    stored.messages.filter(({ senderId }) => senderId === id).map(({ text }) => text);
  expect(members.map(textsOf)).toEqual(said);
});
