import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page } from '#contract';
import { api } from '../services/api';

export type Pages<Entry> = InfiniteData<Page<Entry>, string | undefined>;

type Options = { params?: Record<string, string | number | undefined>; enabled?: boolean; persist?: boolean };

/** A list that the server gives in pages, flattened into `items`. */
export function usePaged<Entry>(
  queryKey: QueryKey,
  path: string,
  { params, enabled, persist }: Options = {},
) {
  const query = useInfiniteQuery({
    queryKey,
    enabled,
    meta: { persist },
    queryFn: ({ pageParam, signal }) =>
      api.get<Page<Entry>>(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { items, query };
}

export type Paged<Entry> = ReturnType<typeof usePaged<Entry>>;

/** For `setQueryData`: changes the entries of each loaded page. */
export const editPages =
  <Entry>(edit: (entries: Entry[], pageIndex: number) => Entry[]) =>
  (data: Pages<Entry> | undefined): Pages<Entry> | undefined =>
    data && {
      ...data,
      pages: data.pages.map((page, index) => ({ ...page, items: edit(page.items, index) })),
    };

/** For `setQueryData`: drops all but the first page, so that a long scroll does not make every later refresh as long. */
export const firstPageOnly = <Entry>(data: Pages<Entry> | undefined): Pages<Entry> | undefined =>
  data && data.pages.length > 1
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : undefined;

/** Does nothing for a list that arrives whole. */
export function loadNextPage(query: {
  isFetching: boolean;
  hasNextPage?: boolean;
  fetchNextPage?: () => unknown;
}) {
  if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
}
