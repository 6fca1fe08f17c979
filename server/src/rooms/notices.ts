import { type SQL, sql } from 'drizzle-orm';
import type { RoomChange } from '#contract';
import type { Context } from '../platform/context.ts';
import { asJson, defineChannel, publication, publish } from '../platform/events.ts';
import { roomInvites, rooms } from './tables.ts';

// NOTIFY carries less than 8000 bytes, and the notice's envelope takes about 100 of them.
const MAX_CHANGE_BYTES = 7800;

/** A notice without a change makes every socket of the room send a fresh snapshot. */
export type RoomNotice = { seq: number; change: RoomChange | null };

/** The topic is the room's id. */
export const roomNotices = defineChannel<RoomNotice>('room');
/** The topic is the invitee's id. */
export const inviteNotices = defineChannel('room-invites');

/** Numbers a change and tells every server of it on commit. The caller holds the room's lock. */
export async function announce(ctx: Context, roomId: string, change?: RoomChange): Promise<void> {
  const fits = change && Buffer.byteLength(JSON.stringify(change)) <= MAX_CHANGE_BYTES;
  const notice = sql`json_build_object('seq', seq, 'change', ${asJson(fits ? change : null)})`;
  await ctx.db.execute(
    sql`update ${rooms} set seq = seq + 1 where id = ${roomId} returning ${publication(roomNotices, roomId, notice)}`,
  );
}

export async function announceInvites(ctx: Context, invites: { inviteeId: string }[]): Promise<void> {
  for (const { inviteeId } of invites) await publish(ctx, inviteNotices, inviteeId, null);
}

export async function withdrawInvites(ctx: Context, which: SQL | undefined): Promise<void> {
  await announceInvites(ctx, await ctx.db.delete(roomInvites).where(which).returning());
}
