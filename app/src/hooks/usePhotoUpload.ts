import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { Media } from '#contract';
import { uploadPhoto } from '../services/upload';
import type { LocalPhoto } from '../types/photo';

/** Uploads a photo and hands it to `apply`. After a failure, `retry` starts again from the same photo. */
export function usePhotoUpload<Result>(
  apply: (media: Media) => Promise<Result>,
  options: { inlineError?: boolean; onSuccess?: (result: Result) => void } = {},
) {
  const [progress, setProgress] = useState(0);
  const latest = useRef<LocalPhoto>(null);
  const { mutate, variables, data, error, isPending, reset } = useMutation({
    meta: { inlineError: options.inlineError },
    mutationFn: async (photo: LocalPhoto) => {
      setProgress(0);
      const report = (share: number) => photo === latest.current && setProgress(share);
      const media = await uploadPhoto(photo, report);
      report(1);
      return apply(media);
    },
  });

  function start(photo: LocalPhoto) {
    latest.current = photo;
    // Given here, the callback runs only for the photo picked last, however the uploads overtake each other.
    mutate(photo, { onSuccess: options.onSuccess });
  }

  return {
    start,
    retry: () => variables && start(variables),
    reset,
    photo: variables,
    progress,
    isPending,
    result: data,
    error,
  };
}
