import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { haptics } from '../services/haptics';
import { choose, showToast } from '../services/notices';
import { savePicture } from '../services/save';
import { sharePicture } from '../services/share';
import type { LocalPhoto } from '../types/photo';

type Request = { name: string; makeFile: () => Promise<LocalPhoto> };

/** Saves a picture. Where the library is closed to the app, the share sheet and the settings are offered. */
export function useSaveLook() {
  const { t } = useTranslation(['tryOn', 'common']);

  async function offerWayOut(photo: LocalPhoto, name: string) {
    const choice = await choose({
      title: t('save.denied.title'),
      message: t('save.denied.message'),
      confirmLabel: t('common:actions.openSettings'),
      otherLabel: t('save.denied.share'),
    });
    if (choice === 'confirm') await Linking.openSettings();
    if (choice === 'other') await sharePicture(photo, name);
  }

  return useMutation({
    mutationFn: async ({ name, makeFile }: Request) => {
      const photo = await makeFile();
      const outcome = await savePicture(photo, name);
      if (outcome === 'denied') return offerWayOut(photo, name);
      haptics.success();
      showToast({ message: t(`save.${outcome}`) });
    },
  });
}
