import { useTranslation } from 'react-i18next';
import type { CanvasObject } from '#contract';
import { useItems } from './useItems';
import { useOutfits } from './useOutfits';
import { loadNextPage } from './usePaged';
import { useTryOns } from './useTryOns';
import { useWardrobeNames } from './useWardrobeNames';

export const TRAY_KINDS = ['outfit', 'tryon', 'item'] as const;
export type TrayKind = (typeof TRAY_KINDS)[number];

export type Pictured = {
  photoUrl: string | null;
  pieces: Pick<CanvasObject['pieces'][number], 'imageUrl' | 'category'>[];
};
export type TrayEntry = Pictured & { refType: TrayKind; refId: string; name: string };

/** What the member can put on a canvas. */
export function useTrayEntries(refType: TrayKind) {
  const { t, i18n } = useTranslation('rooms');
  const { pieceName } = useWardrobeNames();
  const lists = {
    outfit: useOutfits(),
    tryon: useTryOns(),
    item: useItems(),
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
        name: pieceName(item),
        photoUrl: null,
        pieces: [item],
      })),
  }[refType]();

  const { query } = lists[refType];
  const loadMore = () => loadNextPage(query);

  return { entries: entries.map((entry): TrayEntry => ({ ...entry, refType })), query, loadMore };
}
