import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Media } from '#contract';
import { uploadPhoto } from '../services/upload';
import type { LocalPhoto } from '../types/photo';

/** Uploads a photo and hands it to `apply`. After a failure, `retry` starts again from the same photo. */
export function usePhotoUpload<Result>(
  apply: (media: Media) => Promise<Result>,
  options: { inlineError?: boolean; onSuccess?: (result: Result) => void } = {},
) {
  const [progress, setProgress] = useState(0);
  const { mutate, variables, data, error, isPending, reset } = useMutation({
    meta: { inlineError: options.inlineError },
    mutationFn: async (photo: LocalPhoto) => {
      setProgress(0);
      const media = await uploadPhoto(photo, setProgress);
      setProgress(1);
      return apply(media);
    },
    onSuccess: options.onSuccess,
  });

  return {
    start: (photo: LocalPhoto) => mutate(photo),
    retry: () => variables && mutate(variables),
    reset,
    photo: variables,
    progress,
    isPending,
    result: data,
    error,
  };
}
