import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { choose, showError } from '../services/notices';
import { pickPhoto } from '../services/photoPicker';
import type { LocalPhoto, PhotoOrigin } from '../types/photo';

/** Opens the camera or the library. A denied camera offers the library, and after that the system settings. */
export function usePickPhoto() {
  const { t } = useTranslation();

  async function pick(origin: PhotoOrigin): Promise<LocalPhoto | null> {
    const outcome = await pickPhoto(origin);
    if (outcome.status !== 'denied') return outcome.status === 'picked' ? outcome.photo : null;

    const choice = await choose({
      title: t('photo.cameraDenied.title'),
      message: t('photo.cameraDenied.message'),
      confirmLabel: t('photo.library'),
      otherLabel: t('actions.openSettings'),
    });
    if (choice === 'other') await Linking.openSettings();
    return choice === 'confirm' ? pick('library') : null;
  }

  return (origin: PhotoOrigin) =>
    pick(origin).catch((error: unknown) => {
      showError(error);
      return null;
    });
}
