import { useTranslation } from 'react-i18next';
import type { CanvasObject, Room } from '#contract';

/** Names a canvas object, such as "Selfie from Mia". */
export function useObjectLabel({ members }: Room) {
  const { t } = useTranslation('rooms');
  return ({ refType, addedBy }: CanvasObject) =>
    t('canvas.object', {
      kind: t(`canvas.kinds.${refType}`),
      name: members.find(({ id }) => id === addedBy)?.displayName,
    });
}
