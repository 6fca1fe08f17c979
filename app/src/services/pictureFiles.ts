import { File, Paths } from 'expo-file-system';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { LocalPhoto } from '../types/photo';
import { authHeaders } from './api';
import { serverUrl } from './serverUrl';

/** A JPEG on the server, at full size, as a file on this device. */
export async function downloadPicture(url: string, name: string): Promise<LocalPhoto> {
  const target = new File(Paths.cache, `${name}.jpg`);
  const { uri } = await File.downloadFileAsync(serverUrl + url, target, {
    headers: authHeaders(),
    idempotent: true,
  });
  return { uri, mimeType: 'image/jpeg' };
}

/** Draws a view into a JPEG of the given size in pixels. The view needs `collapsable={false}`. */
export async function captureView(view: View, size: { width: number; height: number }): Promise<LocalPhoto> {
  // view-shot reads the size as points on iOS and as pixels on Android.
  const unit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const uri = await captureRef(view, {
    width: size.width / unit,
    height: size.height / unit,
    format: 'jpg',
    quality: 0.95,
  });
  // On iOS it answers with a bare path.
  return { uri: uri.startsWith('/') ? `file://${uri}` : uri, mimeType: 'image/jpeg' };
}
