import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../contexts/ConnectionContext';
import { holdPhoto } from '../../services/heldPhotos';
import { showToast } from '../../services/notices';
import { PhotoSourceSheet } from '../common/PhotoSourceSheet';

/** "Add a piece" from any screen, which the member comes back to. The screen renders `sheet`. */
export function useAddPiece() {
  const { t } = useTranslation(['closet', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isChoosing, setChoosing] = useState(false);
  const label = t('add.title');

  function onPress() {
    if (isOnline) setChoosing(true);
    else showToast({ message: t('common:offline.needsConnection') });
  }

  const sheet = (
    <PhotoSourceSheet
      visible={isChoosing}
      onClose={() => setChoosing(false)}
      title={label}
      onPicked={(photo) => navigation.navigate('NewItem', { picture: holdPhoto(photo) })}
    />
  );

  return { action: { label, onPress }, sheet };
}
