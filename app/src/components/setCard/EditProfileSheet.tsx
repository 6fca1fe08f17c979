import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_LIMITS, type CardPicture } from '#contract';
import { useMe, useUpdateMe } from '../../hooks/useMe';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';
import { TextEditor } from './TextEditor';

type Props = { visible: boolean; onClose: () => void; onChangePicture: (slot: CardPicture) => void };

export function EditProfileSheet({ visible, onClose, onChangePicture }: Props) {
  const { t } = useTranslation('setCard');
  const me = useMe();
  const updateMe = useUpdateMe();
  const [draft, setDraft] = useState<string>();

  function handleSaved() {
    setDraft(undefined);
    onClose();
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t('edit.title')}>
      <OptionRow icon="account-circle" title={t('avatar.change')} onPress={() => onChangePicture('avatar')} />
      <OptionRow icon="panorama" title={t('cover.change')} onPress={() => onChangePicture('cover')} />
      <TextEditor
        label={t('edit.name')}
        initial={draft ?? me.displayName}
        limit={TEXT_LIMITS.name}
        missingText={t('edit.nameMissing')}
        isSaving={updateMe.isPending}
        onDraft={setDraft}
        onSave={(displayName) => updateMe.mutate({ displayName }, { onSuccess: handleSaved })}
      />
    </Sheet>
  );
}
