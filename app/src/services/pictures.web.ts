import type { ImageSource } from 'expo-image';
import { LRUCache } from 'lru-cache';
import { authHeaders } from './api';
import { ApiError } from './errors';
import { serverUrl } from './serverUrl';

const PICTURES_IN_MEMORY = 600;

// An <img> cannot send the token, so pictures are fetched and shown by blob address.
const blobAddresses = new LRUCache<string, string>({
  max: PICTURES_IN_MEMORY,
  ignoreFetchAbort: true,
  dispose: (address) => URL.revokeObjectURL(address),
  fetchMethod: async (path) => {
    // A picture never changes, so the browser's copy is good however old, and offline too.
    const answer = await fetch(serverUrl + path, { headers: authHeaders(), cache: 'force-cache' }).catch(
      () => null,
    );
    if (!answer?.ok) throw new ApiError(answer?.status);
    return URL.createObjectURL(await answer.blob());
  },
});

export function readyPicture(path: string): ImageSource | undefined {
  const uri = blobAddresses.get(path);
  return uri ? { uri } : undefined;
}

export const loadPicture = async (path: string): Promise<ImageSource> => ({
  uri: await blobAddresses.forceFetch(path),
});

export const forgetPictures = () => Promise.resolve(blobAddresses.clear());
