import type { PhotoDropListener } from '../types/photo';

/** Only browsers take pasted and dropped photos. */
export const watchPhotoDrops = (_listener: PhotoDropListener) => () => undefined;
