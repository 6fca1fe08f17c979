import { File, Paths } from 'expo-file-system';
import type { View } from 'react-native';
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
  return { uri: await captureRef(view, { ...size, format: 'jpg', quality: 0.95 }), mimeType: 'image/jpeg' };
}
