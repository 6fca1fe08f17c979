import { setStringAsync } from 'expo-clipboard';
import type { LocalPhoto, ShareOutcome } from '../types/photo';
import { i18n } from './i18n';
import { showToast } from './notices';
import { savePicture } from './save';

/** Null where there is no share sheet for this content, or the browser thinks that the tap was too long ago. */
async function openSheet(content: ShareData): Promise<ShareOutcome | null> {
  if (!('canShare' in navigator) || !navigator.canShare(content)) return null;
  try {
    await navigator.share(content);
    return 'shared';
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError' ? 'cancelled' : null;
  }
}

export async function sharePicture(photo: LocalPhoto, name: string): Promise<ShareOutcome> {
  const file = new File([await (await fetch(photo.uri)).blob()], `${name}.jpg`, { type: 'image/jpeg' });
  const outcome = await openSheet({ files: [file] });
  if (outcome) return outcome;
  await savePicture(photo, name);
  showToast({ message: i18n.t('share.downloaded') });
  return 'downloaded';
}

export async function shareLink(url: string, message: string): Promise<ShareOutcome> {
  const outcome = await openSheet({ url, text: message });
  if (outcome) return outcome;
  const copied = await setStringAsync(url);
  showToast({ message: copied ? i18n.t('share.copied') : url });
  return 'copied';
}
