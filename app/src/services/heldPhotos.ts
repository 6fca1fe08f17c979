import type { LocalPhoto } from '../types/photo';
import { newId } from './api';

const photos = new Map<string, LocalPhoto>();

/** A name for a picked photo, to pass to a screen. A link can set a screen's params, so they never name a file. */
export function holdPhoto(photo: LocalPhoto): string {
  const name = newId();
  photos.set(name, photo);
  return name;
}

export const heldPhoto = (name: string | undefined): LocalPhoto | undefined => photos.get(name ?? '');
