import type { IMessage } from 'react-native-gifted-chat';
import type { CanvasObject, Draft, Member, RoomSnapshot } from '#contract';

export type ChatLine = IMessage & {
  _id: string;
  /** Missing on the member's own unsent lines. */
  author?: Pick<Member, 'id' | 'handle'>;
  status: 'sent' | 'sending' | 'refused';
  attachment?: CanvasObject;
};

/** Newest first, as the chat wants them. What is still on its way stays below what the room has. */
export function chatLines({ messages, objects }: RoomSnapshot, outbox: Draft[], myId: string): ChatLine[] {
  const sent = messages.map(
    ({ id, text, sentAt, senderId, senderName, senderHandle, attachmentRef }): ChatLine => ({
      _id: id,
      text,
      createdAt: new Date(sentAt),
      user: { _id: senderId, name: senderName },
      author: { id: senderId, handle: senderHandle },
      status: 'sent',
      attachment: objects.find((object) => object.id === attachmentRef),
    }),
  );
  const waiting = outbox.map(({ id, text, writtenAt, refused }): ChatLine => ({
    _id: id,
    text,
    createdAt: new Date(writtenAt),
    user: { _id: myId },
    status: refused ? 'refused' : 'sending',
  }));
  return [...sent, ...waiting].reverse();
}
