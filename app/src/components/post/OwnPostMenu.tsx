import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_LIMITS, type Post } from '#contract';
import { useDeletePost, useEditCaption } from '../../hooks/usePosts';
import { haptics } from '../../services/haptics';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';
import { TextEditor } from '../setCard/TextEditor';

type Props = { post: Post; visible: boolean; onClose: () => void };

export function OwnPostMenu({ post, visible, onClose }: Props) {
  const { t } = useTranslation('setCard');
  const navigation = useNavigation();
  const editCaption = useEditCaption(post.id);
  const deletePost = useDeletePost();
  const [isEditing, setEditing] = useState(false);
  const [draft, setDraft] = useState<string>();
  const editTitle = t(post.caption ? 'post.editCaption' : 'post.addCaption');

  function handleEdit() {
    onClose();
    setEditing(true);
  }

  function handleSaved() {
    setEditing(false);
    setDraft(undefined);
  }

  function handleDelete() {
    onClose();
    haptics.tap();
    deletePost.mutate(post.id);
    navigation.goBack();
  }

  return (
    <>
      <Sheet visible={visible} onClose={onClose} title={t('post.options')}>
        <OptionRow icon="edit" title={editTitle} onPress={handleEdit} />
        <OptionRow destructive icon="delete-outline" title={t('post.delete')} onPress={handleDelete} />
      </Sheet>
      <Sheet visible={isEditing} onClose={() => setEditing(false)} title={editTitle}>
        <TextEditor
          multiline
          hideLabel
          label={t('compose.caption')}
          placeholder={t('compose.captionHint')}
          initial={draft ?? post.caption ?? ''}
          limit={TEXT_LIMITS.caption}
          isSaving={editCaption.isPending}
          onDraft={setDraft}
          onSave={(caption) => editCaption.mutate(caption, { onSuccess: handleSaved })}
        />
      </Sheet>
    </>
  );
}
