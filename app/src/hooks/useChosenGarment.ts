import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { GarmentPreview, Item, Outfit, Take } from '#contract';
import { api } from '../services/api';
import { errorStatus, isPassing } from '../services/errors';
import { queryRoots } from '../services/queryKeys';
import type { LocalPhoto } from '../types/photo';
import type { GarmentChoice, ShownPiece } from '../types/tryOn';
import { usePhotoUpload } from './usePhotoUpload';
import { useTryOnDraft } from './useTryOnDraft';

type Reading = { ref: string; pieces: ShownPiece[]; name?: string; takes?: Take[]; take?: Take | null };

const ROOTS = { photo: ['garments'], item: queryRoots.items, outfit: queryRoots.outfits };
const PHOTO_FRESH_MS = 60 * 60 * 1000;

async function readChoice({ garmentSource, garmentRef: ref, take, type }: GarmentChoice): Promise<Reading> {
  if (garmentSource === 'item') return { ref, pieces: [await api.get<Item>(`/items/${ref}`)] };
  if (garmentSource === 'outfit') return { ref, ...(await api.get<Outfit>(`/outfits/${ref}`)) };
  return { ref, ...(await api.post<GarmentPreview>('/garments/preview', { url: ref, take, type })) };
}

/** The garment on the Try-On screen, from the picked photo to its cut-out. None of this costs anything. */
export function useChosenGarment() {
  const [{ garment: choice }, updateDraft] = useTryOnDraft();
  const upload = usePhotoUpload((media) => Promise.resolve(media.url), {
    inlineError: true,
    onSuccess: (url) => updateDraft({ garment: { garmentSource: 'photo', garmentRef: url } }),
  });

  const query = useQuery({
    queryKey: [...ROOTS[choice?.garmentSource ?? 'photo'], 'toWear', choice],
    queryFn: () => choice && readChoice(choice),
    enabled: choice !== undefined,
    staleTime: choice?.garmentSource === 'photo' ? PHOTO_FRESH_MS : 0,
    gcTime: PHOTO_FRESH_MS,
    // While a correction is read, the earlier cut-out stays.
    placeholderData: (earlier) => (earlier?.ref === choice?.garmentRef ? earlier : undefined),
  });

  const isGone = errorStatus(query.error) === 404;
  useEffect(() => {
    if (isGone) updateDraft({ garment: undefined });
  }, [isGone, updateDraft]);

  const reading = query.data;
  const error = upload.error ?? (reading || isGone ? null : query.error);
  const isReading = choice !== undefined && !error && (!reading || query.isPlaceholderData);
  const uploadedUrl = choice?.garmentSource === 'photo' ? choice.garmentRef : undefined;
  const isCorrected = Boolean(choice?.type ?? choice?.take);

  function recover() {
    if (upload.error) upload.retry();
    else if (isPassing(error)) void query.refetch();
    else if (choice) updateDraft({ garment: { ...choice, take: undefined, type: undefined } });
  }

  return {
    choice,
    reading,
    /** Shown until the cut-out is ready. A refused one comes from the server, as a browser cannot draw HEIC. */
    photoUrl: error ? (uploadedUrl ?? upload.photo?.uri) : (upload.photo?.uri ?? uploadedUrl),
    uploadProgress: upload.isPending ? upload.progress : undefined,
    isWorking: upload.isPending || isReading,
    isReady: reading !== undefined && !isReading && !upload.isPending,
    error,
    /** Tries again, or takes back a correction that could not be followed. Absent where only a new photo helps. */
    recover: isPassing(error) || isCorrected ? recover : undefined,
    choosePhoto: (photo: LocalPhoto) => {
      updateDraft({ garment: undefined });
      upload.start(photo);
    },
    choose: (garment: GarmentChoice) => {
      upload.reset();
      updateDraft({ garment });
    },
    correct: (hints: Pick<GarmentChoice, 'take' | 'type'>) =>
      choice && updateDraft({ garment: { ...choice, ...hints } }),
  };
}

export type ChosenGarment = ReturnType<typeof useChosenGarment>;
