import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { PAGE_SIZE, type Item, type ItemPatch, type NewItem, type Page } from '#contract';
import { api } from '../services/api';
import { queryRoots } from '../services/queryKeys';

const NO_ITEMS: Item[] = [];

async function fetchCloset(signal: AbortSignal): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get<Page<Item>>('/items', { params: { cursor, limit: PAGE_SIZE.max }, signal });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** The whole closet, newest first, so that counts, filters and search are instant and work offline. */
export function useItems() {
  const query = useQuery({ queryKey: queryRoots.items, queryFn: ({ signal }) => fetchCloset(signal) });
  return { items: query.data ?? NO_ITEMS, query };
}

/** Shows a change at once, and then fetches the closet and the outfits that it may have touched. */
function useClosetChange<Request, Answer>(
  send: (request: Request) => Promise<Answer>,
  apply: (items: Item[], answer: Answer) => Item[],
) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: send,
    onSuccess: (answer) => {
      client.setQueryData<Item[]>(queryRoots.items, (items) => items && apply(items, answer));
      void client.invalidateQueries({ queryKey: queryRoots.items });
      void client.invalidateQueries({ queryKey: queryRoots.outfits });
    },
  });
}

const without = (items: Item[], id: string) => items.filter((item) => item.id !== id);

export const useAddItem = () =>
  useClosetChange(
    (fields: NewItem) => api.post<Item>('/items', fields),
    (items, added) => [added, ...without(items, added.id)],
  );

export const useUpdateItem = (id: string) =>
  useClosetChange(
    (changes: ItemPatch) => api.patch<Item>(`/items/${id}`, changes),
    (items, changed) => items.map((item) => (item.id === id ? changed : item)),
  );

export const useDeleteItem = () =>
  useClosetChange(({ id }: Item) => api.delete(`/items/${id}`).then(() => id), without);
