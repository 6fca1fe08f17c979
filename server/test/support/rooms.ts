import { WebSocket } from 'ws';
import {
  BEARER_PROTOCOL,
  type CanvasObject,
  type Item,
  type Message,
  type Page,
  type Room,
  RoomClient,
  roomSocketPath,
} from '#contract';
import { expectOk, type TestMember } from './client.ts';

/** A room of the first member's that the others have joined. */
export async function roomOf([owner, ...guests]: TestMember[], name = 'Saturday'): Promise<Room> {
  let room = expectOk(await owner.post<Room>('/rooms', { name }));
  const { inviteCode } = room;
  for (const guest of guests) room = expectOk(await guest.post<Room>('/rooms/join', { inviteCode }));
  return room;
}

export async function makeBuddies(one: TestMember, other: TestMember): Promise<void> {
  expectOk(await one.put(`/buddies/${other.id}`));
  expectOk(await other.put(`/buddies/${one.id}`));
}

export async function plainItem(owner: TestMember, category = 'tops'): Promise<Item> {
  return expectOk(
    await owner.post<Item>('/items', { imageUrl: await owner.upload(), category, color: 'blue' }),
  );
}

export async function postSelfie(member: TestMember, room: Room): Promise<CanvasObject> {
  const selfie = { refType: 'selfie', refId: await member.upload() };
  return expectOk(await member.post<CanvasObject>(`/rooms/${room.id}/objects`, selfie));
}

/** The app's own room client, over a real socket. `drop` cuts the connection as a tunnel would. */
export function visit(origin: string, member: TestMember, room: Room) {
  let socket: WebSocket;
  const client = new RoomClient({
    connect: () =>
      (socket = new WebSocket(origin + roomSocketPath(room.id), [BEARER_PROTOCOL, member.token])),
    fetchMessages: async (cursor) =>
      expectOk(await member.get<Page<Message>>(`/rooms/${room.id}/messages?cursor=${cursor}`)),
    backoff: { firstMs: 20, longestMs: 100 },
  });
  client.start();
  return { client, drop: () => socket.terminate() };
}
