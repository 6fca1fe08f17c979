import { beforeAll, describe, expect, test } from 'vitest';
import { INVITES_SOCKET_PATH, roomSocketPath } from '#contract';
import { useServer } from './support/index.ts';
import { makeBuddies, postSelfie, roomOf } from './support/rooms.ts';
import { enter, rawSocket, soon } from './support/roomVisits.ts';

const server = useServer();
const signUps = (count) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const refusalOf = ({ status, body }) => [status, body.code];
const creditsOf = async (member) => (await member.get('/me')).body.credits;

let ann, bob, cat, crowd;
beforeAll(async () => {
  crowd = await signUps(13);
  [ann, bob, cat] = crowd;
});

describe('membership', () => {
  test('only members see a room, its chat and its pictures', async () => {
    const room = await roomOf([ann, bob]);
    const { photoUrl } = await postSelfie(ann, room);
    for (const path of [`/rooms/${room.id}`, `/rooms/${room.id}/messages`, photoUrl]) {
      expect((await bob.get(path)).status).toBe(200);
      expect((await cat.get(path)).status).toBe(404);
    }
    expect((await cat.get('/rooms')).body.items).toEqual([]);
    expect((await enter(server, cat, room)).state()).toMatchObject({ connection: 'ended', content: null });
    await expect(server.anonymous.socket(roomSocketPath(room.id))).rejects.toThrow('401');
  });

  test('twelve who join at once fill exactly the nine free seats', async () => {
    const { id, inviteCode } = await roomOf([ann]);
    const answers = await Promise.all(
      crowd.slice(1).map((guest) => guest.post('/rooms/join', { inviteCode })),
    );
    const refusals = answers.filter(({ status }) => status !== 200).map(({ body }) => body);
    expect(refusals).toEqual(Array(3).fill({ code: 'room_full', message: 'Room is full' }));
    expect((await ann.get(`/rooms/${id}`)).body.memberIds).toHaveLength(10);
    const eleventh = crowd[1 + answers.findIndex(({ status }) => status !== 200)];
    const invited = await ann.post(`/rooms/${id}/invites`, { buddyIds: [eleventh.id] });
    expect(refusalOf(invited)).toEqual([409, 'room_full']);
  });

  test('buddies hear of an invite at once, and accept or decline it', async () => {
    const [host, keen, busy] = await signUps(3);
    await makeBuddies(host, keen);
    await makeBuddies(host, busy);
    const inbox = await rawSocket(keen, INVITES_SOCKET_PATH);
    const refused = await host.post('/rooms', { name: 'Gala', buddyIds: [keen.id, cat.id] });
    expect(refusalOf(refused)).toEqual([403, 'invite_buddies_only']);
    await host.post('/rooms', { name: 'Gala', buddyIds: [keen.id, busy.id] });
    await soon(() => inbox.events).toHaveLength(2);

    const invitesOf = async (member) => (await member.get('/rooms/invites')).body.items;
    const [[toKeen], [toBusy]] = [await invitesOf(keen), await invitesOf(busy)];
    expect(toKeen).toMatchObject({ roomName: 'Gala', inviter: { id: host.id } });
    expect((await cat.post(`/rooms/invites/${toKeen.id}/accept`)).status).toBe(404);
    await keen.post(`/rooms/invites/${toKeen.id}/accept`);
    await busy.delete(`/rooms/invites/${toBusy.id}`);
    expect([await invitesOf(keen), await invitesOf(busy)]).toEqual([[], []]);
    expect((await host.get('/rooms')).body.items).toMatchObject([{ memberIds: [host.id, keen.id] }]);
  });

  test('only the owner closes a room, which then can only be read', async () => {
    const room = await roomOf([ann, bob]);
    const selfie = await postSelfie(ann, room);
    const guest = await rawSocket(bob, roomSocketPath(room.id));
    await soon(() => guest.events).toHaveLength(1);
    expect(refusalOf(await bob.post(`/rooms/${room.id}/close`))).toEqual([403, 'room_owner_only']);
    await ann.post(`/rooms/${room.id}/close`);
    await soon(() => guest.events.at(-1).type).toBe('room.closed');

    const fields = { id: selfie.id, canvasObjectId: selfie.id, text: 'hi', kind: 'wow', stars: 3 };
    for (const type of ['chat.send', 'canvas.move', 'canvas.remove', 'reaction.toggle', 'selfie.rate']) {
      guest.socket.send(JSON.stringify({ ...fields, x: 0, y: 0, scale: 1, z: 0, type }));
    }
    await soon(guest.codes).toEqual(Array(5).fill('room_closed'));
    expect(refusalOf(await cat.post('/rooms/join', room))).toEqual([409, 'room_closed']);
    expect((await enter(server, bob, room)).seen().objects).toEqual([selfie]);
  });
});

describe('referrals', () => {
  test.each(['room', 'member'])('signing up with a %s code pays both sides once', async (kind) => {
    const host = await server.signUp();
    const room = await roomOf([host]);
    const inviteCode = kind === 'room' ? room.inviteCode : host.user.referralCode;
    expect((await server.anonymous.get(`/invites/${inviteCode}`)).body.inviterId).toBe(host.id);
    const guest = await server.signUp({ inviteCode });
    expect(guest.user).toMatchObject({ credits: 300, referredBy: host.id });
    expect((await guest.get('/rooms')).body.items).toHaveLength(kind === 'room' ? 1 : 0);

    await guest.post('/rooms/join', { inviteCode });
    await guest.post(`/rooms/${room.id}/leave`);
    await guest.post('/rooms/join', room);
    expect([await creditsOf(host), await creditsOf(guest)]).toEqual([300, 300]);
  });

  test('refuses your own code, and makes no account for an unknown one', async () => {
    const own = await cat.post('/rooms/join', { inviteCode: cat.user.referralCode });
    expect(refusalOf(own)).toEqual([422, 'self_referral']);
    await expect(server.signUp({ handle: 'typo', inviteCode: 'NOSUCHCODE' })).rejects.toThrow(
      'invite_invalid',
    );
    expect((await server.signUp({ handle: 'typo' })).user.credits).toBe(200);
  });

  test('a full room still gives its invitee an account and the bonus', async () => {
    const { inviteCode } = await roomOf(crowd.slice(3));
    const late = await server.signUp({ inviteCode });
    expect(late.user.credits).toBe(300);
    expect((await late.get('/rooms')).body.items).toEqual([]);
  });
});

describe('parting', () => {
  async function busyRoom() {
    const [host, guest, third] = await signUps(3);
    const room = await roomOf([host, guest, third]);
    const views = await Promise.all([host, guest, third].map((member) => enter(server, member, room)));
    const selfies = [await postSelfie(host, room), await postSelfie(guest, room)];
    views[0].say('from the host');
    await soon(views[1].texts).toHaveLength(1);
    views[1].react(selfies[0], 'love');
    views[1].say('from the guest');
    await soon(views[2].texts).toHaveLength(2);
    return { host, guest, third, room, views, selfies };
  }

  test('a blocked member is out at once and stays out, and can still be reported', async () => {
    const { host, guest, third, room, views, selfies } = await busyRoom();
    const report = { target: 'message', targetId: views[2].seen().messages[1].id, reason: 'spam' };
    await third.put(`/blocks/${guest.id}`);
    await soon(() => views[1].state().connection).toBe('ended');
    await soon(views[2].texts).toEqual(['from the host']);
    expect(views[2].seen()).toMatchObject({
      room: { memberIds: [host.id, third.id] },
      objects: [selfies[0]],
      reactions: [],
    });
    expect((await guest.get(selfies[0].photoUrl)).status).toBe(404);
    expect(refusalOf(await guest.post('/rooms/join', room))).toEqual([403, 'room_blocked']);
    expect((await third.post('/reports', report)).status).toBeLessThan(300);
    expect((await cat.post('/reports', report)).status).toBe(404);
  });

  test('a block takes the messages of someone who left out of an open chat', async () => {
    const [host, guest] = [await server.signUp(), await server.signUp()];
    const room = await roomOf([host, guest]);
    const [hosting, visiting] = [await enter(server, host, room), await enter(server, guest, room)];
    visiting.say('Ugly');
    await soon(hosting.texts).toEqual(['Ugly']);
    await guest.post(`/rooms/${room.id}/leave`);
    await soon(() => hosting.seen().room.memberIds).toEqual([host.id]);
    await host.put(`/blocks/${guest.id}`);
    await soon(hosting.texts).toEqual([]);
  });

  test('who blocks the owner leaves the room', async () => {
    const { host, guest, third, views } = await busyRoom();
    await guest.put(`/blocks/${host.id}`);
    await soon(() => views[1].state().connection).toBe('ended');
    await soon(() => views[0].seen().room.memberIds).toEqual([host.id, third.id]);
  });

  test('a deleted owner leaves the room to the next member, without a trace of their own', async () => {
    const { host, guest, third, views, selfies } = await busyRoom();
    await host.delete('/me');
    await soon(() => views[0].state().connection).toBe('ended');
    await soon(views[2].texts).toEqual(['from the guest']);
    expect(views[2].seen()).toMatchObject({
      room: { ownerId: guest.id, memberIds: [guest.id, third.id] },
      objects: [selfies[1]],
      reactions: [],
    });
  });

  test('signing out closes the member’s sockets, and the last to leave ends the room', async () => {
    const member = await server.signUp();
    const [kept, left] = [await roomOf([member]), await roomOf([member])];
    const [inKept, inLeft] = [await enter(server, member, kept), await enter(server, member, left)];
    await member.post(`/rooms/${left.id}/leave`);
    await soon(() => inLeft.state().connection).toBe('ended');
    expect(refusalOf(await cat.post('/rooms/join', left))).toEqual([404, 'invite_invalid']);
    await member.post('/auth/logout');
    await soon(() => inKept.state().connection).toBe('ended');
  });
});
