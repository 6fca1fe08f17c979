import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { mediaUrlSchema } from '#contract';
import { heldPhoto } from '../services/heldPhotos';
import { usePhotoUpload } from './usePhotoUpload';

/**
 * `source` is a media url or a held photo, which starts uploading as its screen opens. `url` is set once the
 * picture is on the server, and `preview` from the start.
 */
export function useSourcePicture(source: string | undefined) {
  const navigation = useNavigation();
  const upload = usePhotoUpload((media) => Promise.resolve(media), { inlineError: true });
  const stored = mediaUrlSchema.safeParse(source).data;
  const photo = heldPhoto(source);

  const start = useEffectEvent(() => {
    if (photo) upload.start(photo);
    // A browser that reloads the page no longer has the photo.
    else if (source !== undefined && !stored) navigation.goBack();
  });
  useEffect(() => start(), [source]);

  const url = upload.photo ? upload.result?.url : stored;
  return { ...upload, url, preview: (upload.photo ?? photo)?.uri ?? stored };
}

export type SourcePicture = ReturnType<typeof useSourcePicture>;
