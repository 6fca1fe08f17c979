import * as ImagePicker from 'expo-image-picker';
import type { PhotoOrigin, PickOutcome } from '../types/photo';

const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

/** The library opens in the system's own picker, which needs no permission. */
export async function pickPhoto(origin: PhotoOrigin): Promise<PickOutcome> {
  if (origin === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const launch = origin === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launch(OPTIONS)).assets?.[0];
  return asset
    ? { status: 'picked', photo: { uri: asset.uri, mimeType: asset.mimeType } }
    : { status: 'cancelled' };
}
