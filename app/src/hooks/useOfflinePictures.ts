import { useEffect } from 'react';
import type { Item } from '#contract';
import { useIsOnline } from '../contexts/ConnectionContext';
import { loadPicture } from '../services/pictures';
import { picturePath } from '../utils/picturePath';

/** Older pictures are kept once they have been looked at. */
const PICTURES_FETCHED_AHEAD = 500;

/** Fetches the grid's pictures one by one, so that those not yet scrolled to show offline too. */
export function useOfflinePictures(items: Item[]) {
  const isOnline = useIsOnline();

  useEffect(() => {
    let isWanted = isOnline;
    async function fetchAhead() {
      for (const { imageUrl } of items.slice(0, PICTURES_FETCHED_AHEAD)) {
        if (!isWanted) return;
        // A picture that fails here is asked for again when its tile shows.
        await Promise.allSettled([loadPicture(picturePath(imageUrl, 'thumb'))]);
      }
    }
    void fetchAhead();
    return () => void (isWanted = false);
  }, [items, isOnline]);
}
