import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GiftedChat,
  utils,
  type DayProps,
  type InputToolbarProps,
  type MessageProps,
  type SendProps,
} from 'react-native-gifted-chat';
import type { Draft, RoomClient, RoomSnapshot } from '#contract';
import { useMe } from '../../hooks/useMe';
import { newId } from '../../services/api';
import { space } from '../../styles/theme';
import { chatLines, type ChatLine } from '../../utils/chatLines';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ReportSheet, type ReportSubject } from '../moderation/ReportSheet';
import { ChatBubble } from './ChatBubble';
import { ChatComposer } from './ChatComposer';

type Props = { client: RoomClient; content: RoomSnapshot; outbox: Draft[]; editable: boolean };

// The toolbar is given `onSend`, which the library's type leaves out.
type ToolbarProps = InputToolbarProps<ChatLine> & Pick<SendProps<ChatLine>, 'onSend'>;

export function RoomChat({ client, content, outbox, editable }: Props) {
  const { t, i18n } = useTranslation('rooms');
  const me = useMe();
  const lines = useMemo(() => chatLines(content, outbox, me.id), [content, outbox, me.id]);
  const earlier = useMutation({ mutationFn: () => client.loadEarlier() });
  const [reported, setReported] = useState<ReportSubject | null>(null);

  function handleReport({ _id, author }: ChatLine) {
    if (author) setReported({ author, content: { target: 'message', targetId: _id } });
  }

  function renderMessage({ currentMessage: line, previousMessage, position }: MessageProps<ChatLine>) {
    const isMine = position === 'right';
    const continues = utils.isSameUser(line, previousMessage) && utils.isSameDay(line, previousMessage);
    return (
      <ChatBubble
        line={line}
        isMine={isMine}
        showsName={!isMine && !continues}
        onRetry={editable ? () => client.say(line._id, line.text) : undefined}
        onReport={() => handleReport(line)}
      />
    );
  }

  // The library's own day label is in English unless a dayjs locale is bundled for each language.
  const renderDay = ({ createdAt }: DayProps) => (
    <AppText variant="caption" color="muted" centered style={styles.day}>
      {new Date(createdAt).toLocaleDateString(i18n.language, { dateStyle: 'long' })}
    </AppText>
  );

  return (
    <View style={styles.chat}>
      {lines.length === 0 && (
        <AppText variant="small" color="muted" centered style={styles.empty}>
          {t('chat.empty')}
        </AppText>
      )}
      <GiftedChat<ChatLine>
        messages={lines}
        user={{ _id: me.id }}
        colorScheme="light"
        messageIdGenerator={newId}
        onSend={([{ _id, text }]) => client.say(_id, text)}
        // The screen makes room for the keyboard, for the canvas and the chat together.
        keyboardAvoidingViewProps={{ enabled: false }}
        isDayAnimationEnabled={false}
        renderDay={renderDay}
        renderMessage={renderMessage}
        renderInputToolbar={({ onSend }: ToolbarProps) =>
          content.room.status === 'open' && (
            <ChatComposer enabled={editable} onSend={(text) => onSend?.({ text }, false)} />
          )
        }
        loadEarlierMessagesProps={{
          isAvailable: content.earlierCursor !== null,
          isLoading: earlier.isPending,
          onPress: () => earlier.mutate(),
        }}
        renderLoadEarlier={({ isLoading, onPress }) => (
          <Button small variant="plain" label={t('chat.earlier')} loading={isLoading} onPress={onPress} />
        )}
      />
      <ReportSheet subject={reported} onClose={() => setReported(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  chat: { flex: 1 },
  day: { paddingVertical: space.sm },
  empty: { position: 'absolute', top: space.lg, left: 0, right: 0 },
});
