import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { LocalPhoto, SaveOutcome } from '../types/photo';

/** Adds a picture to the phone's library, with a permission that cannot read it. */
export async function savePicture(photo: LocalPhoto, _name: string): Promise<SaveOutcome> {
  const writeOnly = true;
  if (!(await requestPermissionsAsync(writeOnly, [])).granted) return 'denied';
  await Asset.create(photo.uri);
  return 'saved';
}
