import { TokenBucket } from 'limiter';
import pLimit from 'p-limit';
import {
  type ClientEvent,
  clientEventSchema,
  fitsLimit,
  messageTextSchema,
  SOCKET_BURST,
  SOCKET_EVENTS_PER_SECOND,
  TEXT_LIMITS,
} from '#contract';
import { newId } from '../../platform/columns.ts';
import type { Context } from '../../platform/context.ts';
import { AppError } from '../../platform/errors.ts';
import type { Seat } from '../access.ts';
import { moveObject, removeObject } from '../canvas.ts';
import { sendMessage } from '../chat.ts';
import { rateSelfie, toggleReaction } from '../votes.ts';
import type { Line } from './line.ts';

function parseEvent(frame: string): ClientEvent | undefined {
  try {
    return clientEventSchema.parse(JSON.parse(frame));
  } catch {
    return undefined;
  }
}

function parseText(written: string): string {
  const { data: text } = messageTextSchema.safeParse(written);
  if (text) return text;
  if (fitsLimit(written, TEXT_LIMITS.message)) throw new AppError('invalid_request', { field: 'text' });
  throw new AppError('message_too_long', { max: TEXT_LIMITS.message });
}

async function perform(ctx: Context, seat: Seat, line: Line, event: ClientEvent): Promise<void> {
  switch (event.type) {
    case 'chat.send': {
      const { id = newId(), text } = event;
      const isNew = await sendMessage(ctx, seat, id, parseText(text));
      if (!isNew) line.send({ type: 'chat.duplicate', id });
      return;
    }
    case 'canvas.move':
      return moveObject(ctx, seat, event.id, event);
    case 'canvas.remove':
      return removeObject(ctx, seat, event.id);
    case 'reaction.toggle':
      return toggleReaction(ctx, seat, event.canvasObjectId, event.kind);
    case 'selfie.rate':
      return rateSelfie(ctx, seat, event.canvasObjectId, event.stars);
  }
}

/** Performs a member's events in the order sent. A refusal goes to that member alone, and the socket stays open. */
export function takeActions(ctx: Context, seat: Seat, line: Line): void {
  const inOrder = pLimit(1);
  const allowance = new TokenBucket({
    bucketSize: SOCKET_BURST,
    tokensPerInterval: SOCKET_EVENTS_PER_SECOND,
    interval: 'second',
  });
  // The bucket starts empty, and a client that has just reconnected may have messages waiting.
  allowance.content = SOCKET_BURST;

  line.socket.on('message', (frame: Buffer) => {
    // Frames keep arriving until the client answers the close, which a signed-out one may put off.
    if (line.socket.readyState !== line.socket.OPEN) return;
    const event = parseEvent(frame.toString());
    const id = event && 'id' in event ? event.id : undefined;
    if (!allowance.tryRemoveTokens(1)) {
      line.refuse(new AppError('events_too_fast', { max: SOCKET_EVENTS_PER_SECOND }), id);
    } else if (!event) {
      line.refuse(new AppError('invalid_request', { field: 'event' }));
    } else {
      inOrder(perform, ctx, seat, line, event).catch((error: unknown) => line.refuse(error, id));
    }
  });
}
