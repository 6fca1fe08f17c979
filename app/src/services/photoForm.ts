import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { LocalPhoto } from '../types/photo';
import { UPLOAD_QUALITY, uploadSize } from '../utils/uploadSize';

/** A cut-out must keep its transparency, which JPEG would turn black. */
const mayBeTransparent = (mimeType = '') => !/jpe?g|hei[cf]/.test(mimeType);

/** The photo as a multipart form: upright, no larger than the server keeps it, and without metadata. */
export async function photoForm(photo: LocalPhoto): Promise<FormData> {
  const original = await ImageManipulator.manipulate(photo.uri).renderAsync();
  const resized = await ImageManipulator.manipulate(original).resize(uploadSize(original)).renderAsync();
  const format = mayBeTransparent(photo.mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await resized.saveAsync({ format, compress: UPLOAD_QUALITY });
  original.release();
  resized.release();

  const form = new FormData();
  // React Native's FormData takes a file by its address.
  form.append('file', { uri, name: `photo.${format}`, type: `image/${format}` } as unknown as Blob);
  return form;
}
