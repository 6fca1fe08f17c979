import type { LocalPhoto, SaveOutcome } from '../types/photo';

export function savePicture(photo: LocalPhoto, name: string): Promise<SaveOutcome> {
  Object.assign(document.createElement('a'), { href: photo.uri, download: `${name}.jpg` }).click();
  return Promise.resolve('downloaded');
}
