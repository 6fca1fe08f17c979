import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { usePickPhoto } from '../../hooks/usePickPhoto';
import type { LocalPhoto, PhotoOrigin } from '../../types/photo';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

type Props = PropsWithChildren<{
  visible: boolean;
  onClose: () => void;
  title: string;
  onPicked: (photo: LocalPhoto) => void;
}>;

/** Camera or library. Children are further rows. */
export function PhotoSourceSheet({ visible, onClose, title, onPicked, children }: Props) {
  const { t } = useTranslation();
  const pickPhoto = usePickPhoto();

  async function handlePick(origin: PhotoOrigin) {
    onClose();
    const photo = await pickPhoto(origin);
    if (photo) onPicked(photo);
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={title}>
      <OptionRow icon="photo-camera" title={t('photo.camera')} onPress={() => void handlePick('camera')} />
      <OptionRow icon="photo-library" title={t('photo.library')} onPress={() => void handlePick('library')} />
      {children}
    </Sheet>
  );
}
