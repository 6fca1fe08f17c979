import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { mediaUrlSchema, type Rendition } from '#contract';
import { useIsOnline } from '../contexts/ConnectionContext';
import { loadPicture, readyPicture } from '../services/pictures';
import { picturePath } from '../utils/picturePath';

/** What expo-image needs to show a private picture, or a photo on this device. */
export function usePictureSource(url: string | null | undefined, size?: Rendition) {
  const isOnline = useIsOnline();
  const path = url && mediaUrlSchema.safeParse(url).success ? picturePath(url, size) : undefined;
  const ready = useMemo(() => (path ? readyPicture(path) : url ? { uri: url } : undefined), [path, url]);
  const [loaded, setLoaded] = useState<{ path: string; source?: ImageSource }>();

  // Runs again when the connection returns.
  useEffect(() => {
    if (!path || ready) return;
    let isWanted = true;
    void loadPicture(path)
      .catch(() => undefined)
      .then((source) => isWanted && setLoaded({ path, source }));
    return () => void (isWanted = false);
  }, [path, ready, isOnline]);

  const outcome = loaded?.path === path ? loaded : undefined;
  return { source: ready ?? outcome?.source, failed: outcome !== undefined && !outcome.source };
}
