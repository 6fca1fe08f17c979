import type { ResizeOptions } from 'sharp';
import { PICTURE_MAX_SIDE } from '#contract';

export const STORED_SIZE: ResizeOptions = {
  width: PICTURE_MAX_SIDE,
  height: PICTURE_MAX_SIDE,
  fit: 'inside',
  withoutEnlargement: true,
};
