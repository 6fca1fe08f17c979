import { Image, type ImageSource } from 'expo-image';
import { authHeaders } from './api';
import { serverUrl } from './serverUrl';

/** A source that can be shown at once. expo-image fetches it and keeps it on disk. */
export const readyPicture = (path: string): ImageSource | undefined => ({
  uri: serverUrl + path,
  headers: authHeaders(),
});

export async function loadPicture(path: string): Promise<ImageSource> {
  const source = { uri: serverUrl + path, headers: authHeaders() };
  await Image.prefetch(source.uri, { headers: source.headers, cachePolicy: 'memory-disk' });
  return source;
}

export async function forgetPictures() {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
