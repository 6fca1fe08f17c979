import pLimit from 'p-limit';
import { FINAL_CLOSE_CODES } from '#contract';
import type { Context } from '../../platform/context.ts';
import { toAppError } from '../../platform/toAppError.ts';
import type { Seat } from '../access.ts';
import { type RoomNotice, roomNotices } from '../notices.ts';
import { takeSnapshot } from '../snapshot.ts';
import type { Line } from './line.ts';

const CLOSE_SERVER_ERROR = 1011;

/** Sends a snapshot and then each later change, once and in order. A gap in the numbers brings a new snapshot. */
export function feedRoom(ctx: Context, seat: Seat, line: Line): void {
  const inOrder = pLimit(1);
  let sentSeq = -1;

  async function sendSnapshot(): Promise<void> {
    try {
      const snapshot = await takeSnapshot(ctx, seat);
      sentSeq = snapshot.seq;
      line.send({ type: 'room.snapshot', ...snapshot });
    } catch (error) {
      line.refuse(error);
      const isOutsider = toAppError(error).code === 'room_unavailable';
      line.socket.close(isOutsider ? FINAL_CLOSE_CODES.notMember : CLOSE_SERVER_ERROR);
    }
  }

  async function relay({ seq, change }: RoomNotice): Promise<void> {
    if (seq <= sentSeq || line.socket.readyState !== line.socket.OPEN) return;
    if (!change || seq !== sentSeq + 1) return sendSnapshot();
    sentSeq = seq;
    line.send({ ...change, seq });
  }

  // Subscribing before the snapshot is read leaves no moment in which a change could be missed.
  const unsubscribe = ctx.events.subscribe(roomNotices, seat.roomId, (notice) => inOrder(relay, notice));
  line.socket.once('close', unsubscribe);
  void inOrder(sendSnapshot);
}
