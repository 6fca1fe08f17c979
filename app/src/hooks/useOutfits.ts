import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { NewOutfit, Outfit } from '#contract';
import { api } from '../services/api';
import { queryRoots } from '../services/queryKeys';
import { editPages, usePaged, type Pages } from './usePaged';

const listKey = [...queryRoots.outfits, 'list'];

export const useOutfits = () => usePaged<Outfit>(listKey, '/outfits');

/** From the list where it is there, which also serves offline. */
export function useOutfit(id: string) {
  const listed = useOutfits().items.find((outfit) => outfit.id === id);
  const query = useQuery({
    queryKey: [...queryRoots.outfits, id],
    queryFn: () => api.get<Outfit>(`/outfits/${encodeURIComponent(id)}`),
    enabled: !listed,
    meta: { persist: false },
  });
  return { outfit: listed ?? query.data, query };
}

function useEditList() {
  const client = useQueryClient();
  return (edit: (outfits: Outfit[], pageIndex: number) => Outfit[]) => {
    client.setQueryData<Pages<Outfit>>(listKey, editPages(edit));
    void client.invalidateQueries({ queryKey: listKey });
  };
}

export function useSaveOutfit() {
  const editList = useEditList();
  return useMutation({
    mutationFn: (outfit: NewOutfit) => api.post<Outfit>('/outfits', outfit),
    onSuccess: (saved) =>
      editList((outfits, pageIndex) =>
        pageIndex === 0 ? [saved, ...outfits.filter(({ id }) => id !== saved.id)] : outfits,
      ),
  });
}

export function useDeleteOutfit() {
  const editList = useEditList();
  return useMutation({
    mutationFn: (id: string) => api.delete(`/outfits/${id}`),
    onSuccess: (_, id) => editList((outfits) => outfits.filter((outfit) => outfit.id !== id)),
  });
}
