import { toCanvas } from 'html-to-image';
import type { View } from 'react-native';
import type { LocalPhoto } from '../types/photo';
import { loadPicture } from './pictures';

export async function downloadPicture(url: string): Promise<LocalPhoto> {
  const { uri = '' } = await loadPicture(url);
  return { uri, mimeType: 'image/jpeg' };
}

/** react-native-view-shot ignores `contentFit` in a browser and stretches pictures. */
export async function captureView(view: View, size: { width: number; height: number }): Promise<LocalPhoto> {
  const canvas = await toCanvas(view as unknown as HTMLElement, {
    canvasWidth: size.width,
    canvasHeight: size.height,
    pixelRatio: 1,
  });
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', 0.95));
  if (!blob) throw new Error('The browser could not encode the picture');
  return { uri: URL.createObjectURL(blob), mimeType: blob.type };
}
