import { PICTURE_MAX_SIDE } from '#contract';

export const UPLOAD_QUALITY = 0.92;

export function uploadSize({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, PICTURE_MAX_SIDE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
