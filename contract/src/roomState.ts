import type { ErrorBody } from './errors/index.ts';
import type { Page } from './paging.ts';
import type { RoomChange, RoomSnapshot, ServerEvent } from './roomEvents.ts';
import type { Message, Reaction, SelfieRating } from './rooms.ts';

/** A message of ours that the server has not confirmed. A refused one waits for the member to retry it. */
export type Draft = { id: string; text: string; writtenAt: string; refused: boolean };

export type RoomState = {
  connection: 'connecting' | 'live' | 'offline' | 'ended';
  content: RoomSnapshot | null;
  outbox: Draft[];
  refusal: ErrorBody | null;
};

const sameVoter = (one: Reaction | SelfieRating, other: Reaction | SelfieRating): boolean =>
  one.canvasObjectId === other.canvasObjectId && one.userId === other.userId;

function applyChange(content: RoomSnapshot, change: RoomChange): Partial<RoomSnapshot> {
  switch (change.type) {
    case 'chat.message':
      return { messages: [...content.messages, change.message] };
    case 'canvas.updated': {
      const index = content.objects.findIndex(({ id }) => id === change.object.id);
      if (index < 0) return { objects: [...content.objects, change.object] };
      return { objects: content.objects.map((object, at) => (at === index ? change.object : object)) };
    }
    case 'canvas.removed':
      return {
        objects: content.objects.filter(({ id }) => id !== change.id),
        reactions: content.reactions.filter(({ canvasObjectId }) => canvasObjectId !== change.id),
        ratings: content.ratings.filter(({ canvasObjectId }) => canvasObjectId !== change.id),
      };
    case 'reaction.changed': {
      const { reaction, active } = change;
      const others = content.reactions.filter(
        (old) => !sameVoter(old, reaction) || old.kind !== reaction.kind,
      );
      return { reactions: active ? [...others, reaction] : others };
    }
    case 'selfie.rated':
      return { ratings: [...content.ratings.filter((old) => !sameVoter(old, change.rating)), change.rating] };
    case 'room.updated':
      return { room: change.room };
    case 'room.closed':
      return { room: { ...content.room, status: 'closed' } };
  }
}

function withoutDelivered(outbox: Draft[], delivered: Pick<Message, 'id'>[]): Draft[] {
  return outbox.filter((draft) => !delivered.some(({ id }) => id === draft.id));
}

export function applyEvent(state: RoomState, event: ServerEvent): RoomState {
  switch (event.type) {
    case 'room.snapshot': {
      const { type: _type, ...content } = event;
      return {
        ...state,
        connection: 'live',
        content,
        outbox: withoutDelivered(state.outbox, content.messages),
      };
    }
    case 'chat.duplicate':
      return { ...state, outbox: withoutDelivered(state.outbox, [event]) };
    case 'error': {
      const { type: _type, id, ...refusal } = event;
      const outbox = state.outbox.map((draft) => (draft.id === id ? { ...draft, refused: true } : draft));
      return { ...state, outbox, refusal };
    }
    default: {
      if (!state.content) return state;
      const content = { ...state.content, ...applyChange(state.content, event), seq: event.seq };
      const outbox =
        event.type === 'chat.message' ? withoutDelivered(state.outbox, [event.message]) : state.outbox;
      return { ...state, content, outbox };
    }
  }
}

/** Adds the page (newest first) fetched with `cursor`, unless a snapshot has moved the history's start since. */
export function addEarlierMessages(state: RoomState, cursor: string, page: Page<Message>): RoomState {
  if (state.content?.earlierCursor !== cursor) return state;
  const messages = [...[...page.items].reverse(), ...state.content.messages];
  return { ...state, content: { ...state.content, messages, earlierCursor: page.nextCursor } };
}
