import { eq } from 'drizzle-orm';
import { INVITEES_PER_ADDRESS_AND_DAY, type InvitePreview, REFERRAL_CREDITS, type Room } from '#contract';
import { memberById } from '../accounts/members.ts';
import { findReferrer, setReferrer } from '../accounts/referrals.ts';
import { grant } from '../credits/wallet.ts';
import { DAY } from '../platform/clock.ts';
import { type Context, inTransaction } from '../platform/context.ts';
import { AppError } from '../platform/errors.ts';
import { limitRate } from '../platform/rateLimit.ts';
import { lockRooms } from './access.ts';
import { admit, describeRoom } from './members.ts';
import { type RoomRow, rooms } from './tables.ts';

const INVITEE_LIMIT = { max: INVITEES_PER_ADDRESS_AND_DAY, seconds: DAY, code: 'too_many_invitees' } as const;

/** A room's code counts as its owner's invitation. Any other code must be a member's referral code. */
async function inviterBehind(ctx: Context, code: string, room: RoomRow | undefined): Promise<string> {
  const inviterId = room?.ownerId ?? (await findReferrer(ctx, code));
  if (!inviterId) throw new AppError('invite_invalid');
  return inviterId;
}

export async function previewInvite(ctx: Context, code: string): Promise<InvitePreview> {
  const room = (await ctx.db.select().from(rooms).where(eq(rooms.inviteCode, code))).at(0);
  const inviter = await memberById(ctx, await inviterBehind(ctx, code, room));
  return {
    inviterId: inviter.id,
    inviterName: inviter.displayName,
    inviterHandle: inviter.handle,
    roomName: room?.name ?? null,
  };
}

/** For those who are members already, so it pays no bonus. */
export const joinByCode = (ctx: Context, userId: string, code: string): Promise<Room> =>
  inTransaction(ctx, async (ctx) => {
    const [room] = await lockRooms(ctx, eq(rooms.inviteCode, code));
    if (!room) {
      const isOwnCode = (await inviterBehind(ctx, code, room)) === userId;
      throw new AppError(isOwnCode ? 'self_referral' : 'referral_for_new_members');
    }
    const refusal = await admit(ctx, room, userId);
    if (refusal) throw new AppError(refusal);
    return describeRoom(ctx, room);
  });

/** Pays both sides and seats the newcomer. A full or closed room costs them neither account nor bonus. */
export async function welcomeInvitee(
  ctx: Context,
  userId: string,
  code: string,
  address: string,
): Promise<void> {
  const [room] = await lockRooms(ctx, eq(rooms.inviteCode, code));
  const inviterId = await inviterBehind(ctx, code, room);
  await limitRate(ctx, `invitees ${inviterId} ${address}`, INVITEE_LIMIT);
  if (await setReferrer(ctx, userId, inviterId)) {
    const bonus = { credits: REFERRAL_CREDITS, reason: 'referral', refId: userId } as const;
    await grant(ctx, { ...bonus, userId: inviterId });
    await grant(ctx, { ...bonus, userId });
  }
  if (room) await admit(ctx, room, userId);
}
