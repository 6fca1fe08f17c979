import TextRecognition from '@react-native-ml-kit/text-recognition';
import { NativeModules } from 'react-native';
import type { CareLabelReading } from '#contract';
import type { LocalPhoto } from '../types/photo';
import { api } from './api';
import { uploadPhoto } from './upload';

/** Development and store builds have ML Kit; Expo Go and browsers do not. */
export const readsLabelsOnDevice = (): boolean => Boolean(NativeModules.TextRecognition);

/** On the device where it can. The server reads the rest, and says what to change when it cannot either. */
export async function readCareLabel(photo: LocalPhoto): Promise<string> {
  const onDevice = readsLabelsOnDevice() ? (await TextRecognition.recognize(photo.uri)).text.trim() : '';
  if (onDevice) return onDevice;
  const { url } = await uploadPhoto(photo);
  return (await api.post<CareLabelReading>('/items/read-care-label', { url })).text;
}
