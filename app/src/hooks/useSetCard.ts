import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { BrandTally, CardPicture, CardPictureRequest, SetCard, User } from '#contract';
import { api } from '../services/api';
import { errorStatus } from '../services/errors';
import { loadPicture } from '../services/pictures';
import { queryRoots } from '../services/queryKeys';
import { socialKeys } from '../services/socialKeys';
import { picturePath } from '../utils/picturePath';
import { useMe } from './useMe';
import { usePaged } from './usePaged';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export const cardPath = (handle: string) => `/setcards/${encodeURIComponent(handle)}`;

export function useSetCard(handle: string) {
  const me = useMe();
  const client = useQueryClient();
  const query = useQuery({
    queryKey: socialKeys.card(handle),
    queryFn: () => api.get<SetCard>(cardPath(handle)),
  });
  const { data, error, refetch } = query;
  useRefetchOnFocus(refetch);

  // Any change in the app may move a stat. Listening here saves every feature from having to know which do.
  useEffect(
    () =>
      client.getMutationCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success') void refetch();
      }),
    [client, refetch],
  );

  const card = useMemo(() => {
    // A card that has since been blocked or deleted must not live on in the cache.
    if (errorStatus(error) === 404) return undefined;
    return data?.relation === 'self' ? { ...data, user: me } : data;
  }, [data, error, me]);
  return { card, query };
}

export function useBrands(handle: string) {
  const brands = usePaged<BrandTally>(socialKeys.brands(handle), `${cardPath(handle)}/brands`);
  useRefetchOnFocus(brands.query.refetch);
  return brands;
}

export function useSetCardPicture(slot: CardPicture) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: async (request: CardPictureRequest) => {
      const user = await api.put<User>(`/me/${slot}`, request);
      // Fetched before the card shows again, which would otherwise flash empty.
      const path = picturePath(user[`${slot}Url`] ?? '', slot === 'cover' ? 'medium' : 'thumb');
      await loadPicture(path).catch(() => undefined);
      return user;
    },
    onSuccess: async (user) => {
      await client.cancelQueries({ queryKey: queryRoots.me });
      client.setQueryData(queryRoots.me, user);
    },
  });
}
