import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEXT_LIMITS } from '#contract';
import { useIsOnline } from '../../contexts/ConnectionContext';
import { useAddComment, type CommentDraft } from '../../hooks/useComments';
import { useTextRoom } from '../../hooks/useTextRoom';
import { newId } from '../../services/api';
import { haptics } from '../../services/haptics';
import { space } from '../../styles/theme';
import { Field } from '../common/Field';
import { IconButton } from '../common/IconButton';

type Props = {
  postId: string;
  /** Keeps the text while the sheet is closed. */ draft: RefObject<string>;
  onSent: () => void;
};

export function CommentComposer({ postId, draft, onSent }: Props) {
  const { t } = useTranslation(['setCard', 'common']);
  const isOnline = useIsOnline();
  const [text, setText] = useState(() => draft.current);
  const room = useTextRoom(text, TEXT_LIMITS.comment);
  const failed = useRef<CommentDraft>(null);

  function handleChange(next: string) {
    draft.current = next;
    setText(next);
  }

  // A comment that did not arrive comes back into the field, ahead of anything typed since.
  const addComment = useAddComment(postId, (comment) => {
    failed.current = comment;
    handleChange(`${comment.text} ${draft.current}`.trim());
  });

  const canSend = isOnline && !room.error && text.trim() !== '';

  function handleSend() {
    const words = draft.current.trim();
    if (!canSend || !words) return;
    addComment.mutate(failed.current?.text === words ? failed.current : { text: words, key: newId() });
    failed.current = null;
    haptics.tap();
    handleChange('');
    onSent();
  }

  return (
    <View style={styles.composer}>
      <View style={styles.field}>
        <Field
          inSheet
          hideLabel
          label={t('comments.write')}
          placeholder={t('comments.write')}
          value={text}
          onChangeText={handleChange}
          onSubmitEditing={handleSend}
          submitBehavior="submit"
          enterKeyHint="send"
          hint={isOnline ? room.hint : t('common:offline.needsConnection')}
          error={room.error}
        />
      </View>
      <IconButton
        icon="arrow-upward"
        label={t('comments.send')}
        fill={canSend ? 'accent' : 'tile'}
        disabled={!canSend}
        onPress={handleSend}
        style={styles.send}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  field: { flex: 1 },
  send: { marginTop: 3 },
});
