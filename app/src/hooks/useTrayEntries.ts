import { useTranslation } from 'react-i18next';
import type { CanvasObject, Item, Outfit } from '#contract';
import { queryRoots } from '../services/queryKeys';
import { usePaged } from './usePaged';
import { useTryOns } from './useTryOns';

export const TRAY_KINDS = ['outfit', 'tryon', 'item'] as const;
export type TrayKind = (typeof TRAY_KINDS)[number];

export type Pictured = {
  photoUrl: string | null;
  pieces: Pick<CanvasObject['pieces'][number], 'imageUrl' | 'category'>[];
};
export type TrayEntry = Pictured & { refType: TrayKind; refId: string; name: string };

/** What the member can put on a canvas. */
export function useTrayEntries(refType: TrayKind) {
  const { t, i18n } = useTranslation(['rooms', 'wardrobe']);
  const lists = {
    outfit: usePaged<Outfit>([...queryRoots.outfits, 'tray'], '/outfits'),
    tryon: useTryOns(),
    item: usePaged<Item>([...queryRoots.items, 'tray'], '/items'),
  };

  const entries = {
    outfit: () =>
      lists.outfit.items.map(({ id, name, pieces }) => ({ refId: id, name, photoUrl: null, pieces })),
    tryon: () =>
      lists.tryon.items.map(({ id, resultUrl, createdAt }) => ({
        refId: id,
        name: `${t('canvas.kinds.tryon')}, ${new Date(createdAt).toLocaleDateString(i18n.language)}`,
        photoUrl: resultUrl,
        pieces: [],
      })),
    item: () =>
      lists.item.items.map((item) => ({
        refId: item.id,
        name: item.type ? t(`wardrobe:type.${item.type}`) : t(`wardrobe:category.${item.category}`),
        photoUrl: null,
        pieces: [item],
      })),
  }[refType]();

  return { entries: entries.map((entry): TrayEntry => ({ ...entry, refType })), query: lists[refType].query };
}
