import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CardPicture } from '#contract';
import { useMe, useUpdateMe } from '../../hooks/useMe';
import { holdPhoto } from '../../services/heldPhotos';
import { confirm } from '../../services/notices';
import { OptionRow } from '../common/OptionRow';
import { PhotoSourceSheet } from '../common/PhotoSourceSheet';

type Props = { slot: CardPicture; visible: boolean; onClose: () => void };

/** Where a cover or an avatar comes from, or its removal. */
export function CardPictureSheet({ slot, visible, onClose }: Props) {
  const { t } = useTranslation('setCard');
  const navigation = useNavigation();
  const updateMe = useUpdateMe();
  const field = `${slot}Url` as const;
  const hasPicture = useMe()[field] !== null;

  function handlePickLook() {
    onClose();
    navigation.navigate('PickLook', { purpose: slot });
  }

  async function handleRemove() {
    onClose();
    const question = {
      title: t(`${slot}.removeQuestion`),
      confirmLabel: t('buddies.remove'),
      destructive: true,
    };
    if (await confirm(question)) updateMe.mutate({ [field]: null });
  }

  return (
    <PhotoSourceSheet
      visible={visible}
      onClose={onClose}
      title={t(`${slot}.title`)}
      onPicked={(photo) => navigation.navigate('FramePicture', { slot, picture: holdPhoto(photo) })}
    >
      <OptionRow icon="auto-fix-high" title={t('compose.tryOn')} onPress={handlePickLook} />
      {hasPicture && (
        <OptionRow
          destructive
          icon="delete-outline"
          title={t(`${slot}.remove`)}
          onPress={() => void handleRemove()}
        />
      )}
    </PhotoSourceSheet>
  );
}
