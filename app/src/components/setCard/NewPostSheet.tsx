import { useTranslation } from 'react-i18next';
import type { LocalPhoto } from '../../types/photo';
import { OptionRow } from '../common/OptionRow';
import { PhotoSourceSheet } from '../common/PhotoSourceSheet';

type Props = {
  visible: boolean;
  onClose: () => void;
  onPhoto: (photo: LocalPhoto) => void;
  onOther: (gallery: 'tryon' | 'outfits') => void;
};

export function NewPostSheet({ visible, onClose, onPhoto, onOther }: Props) {
  const { t } = useTranslation('setCard');

  return (
    <PhotoSourceSheet visible={visible} onClose={onClose} title={t('compose.title')} onPicked={onPhoto}>
      <OptionRow icon="auto-fix-high" title={t('compose.tryOn')} onPress={() => onOther('tryon')} />
      <OptionRow icon="style" title={t('compose.outfit')} onPress={() => onOther('outfits')} />
    </PhotoSourceSheet>
  );
}
