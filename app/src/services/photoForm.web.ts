import type { LocalPhoto } from '../types/photo';
import { mayBeTransparent, UPLOAD_QUALITY, uploadSize } from '../utils/uploadSize';

async function shrink(file: Blob): Promise<Blob> {
  // What this browser cannot read, such as HEIC, the server can, or else it says what is wrong with the file.
  const bitmap = await createImageBitmap(file).catch(() => null);
  if (!bitmap) return file;

  const { width, height } = uploadSize(bitmap);
  if (width === bitmap.width && height === bitmap.height) return file;

  const canvas = new OffscreenCanvas(width, height);
  const resized = await createImageBitmap(bitmap, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'high',
  });
  canvas.getContext('2d')?.drawImage(resized, 0, 0);
  bitmap.close();
  return canvas.convertToBlob({
    type: mayBeTransparent(file.type) ? 'image/png' : 'image/jpeg',
    quality: UPLOAD_QUALITY,
  });
}

/** The photo as a multipart form, no larger than the server keeps it. */
export async function photoForm(photo: LocalPhoto): Promise<FormData> {
  const form = new FormData();
  form.append('file', await shrink(await (await fetch(photo.uri)).blob()), 'photo');
  return form;
}
