import { useEffect, useEffectEvent, useState } from 'react';
import { watchPhotoDrops } from '../services/photoDrops';
import type { LocalPhoto } from '../types/photo';

/** Takes pasted and dropped photos while active. Returns whether a file is being dragged over the page. */
export function usePhotoDrop(isActive: boolean, onPhoto: (photo: LocalPhoto) => void): boolean {
  const [isHovering, setHovering] = useState(false);
  const handlePhoto = useEffectEvent(onPhoto);

  useEffect(() => {
    if (isActive) return watchPhotoDrops({ onPhoto: (photo) => handlePhoto(photo), onHover: setHovering });
  }, [isActive]);

  return isActive && isHovering;
}
