import type { Media } from '#contract';
import type { LocalPhoto } from '../types/photo';
import { api } from './api';
import { photoForm } from './photoForm';

const UPLOAD_TIMEOUT_MS = 5 * 60_000;

/** Compresses and uploads. `onProgress` hears the share sent so far, from 0 to 1. */
export async function uploadPhoto(photo: LocalPhoto, onProgress?: (share: number) => void): Promise<Media> {
  return api.post<Media>('/media', await photoForm(photo), {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
}
