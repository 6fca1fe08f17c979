import type { LocalPhoto } from '../types/photo';
import { UPLOAD_QUALITY, uploadSize } from '../utils/uploadSize';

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
  const context = canvas.getContext('2d');
  if (!context) return file;
  context.drawImage(resized, 0, 0);
  bitmap.close();

  // A cut-out keeps its transparency. The pixels are asked, since a file's type may be wrong.
  const pixels = new Uint32Array(context.getImageData(0, 0, width, height).data.buffer);
  const isOpaque = pixels.every((pixel) => pixel >>> 24 === 255);
  return canvas.convertToBlob({ type: isOpaque ? 'image/jpeg' : 'image/png', quality: UPLOAD_QUALITY });
}

/** The photo as a multipart form, no larger than the server keeps it. */
export async function photoForm(photo: LocalPhoto): Promise<FormData> {
  const form = new FormData();
  form.append('file', await shrink(await (await fetch(photo.uri)).blob()), 'photo');
  return form;
}
