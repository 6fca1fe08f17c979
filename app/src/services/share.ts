import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { LocalPhoto, ShareOutcome } from '../types/photo';

export async function sharePicture(photo: LocalPhoto, _name: string): Promise<ShareOutcome> {
  await shareAsync(photo.uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
  return 'shared';
}

export async function shareLink(url: string, message: string): Promise<ShareOutcome> {
  // Android's sheet has no field for an address.
  const { action } = await Share.share(
    Platform.OS === 'ios' ? { url, message } : { message: `${message} ${url}` },
  );
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}
