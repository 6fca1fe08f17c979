import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { TryOn } from '#contract';
import { api } from '../services/api';
import { errorStatus } from '../services/errors';
import { showError, showToast, undoAction } from '../services/notices';
import { queryRoots } from '../services/queryKeys';
import { isRunning } from '../services/tryOnJobs';
import { createStore } from '../utils/store';
import { editPages, firstPageOnly, usePaged, type Pages } from './usePaged';

const listKey = [...queryRoots.tryOns, 'list'];
const tryOnKey = (id: string) => [...queryRoots.tryOns, 'one', id];

/** Looks that are deleted but can still be brought back. */
const hiddenIds = createStore<readonly string[]>([]);

/** The member's finished looks, newest first, and any job that is still running. */
export function useTryOns() {
  const { items: all, query } = usePaged<TryOn>(listKey, '/tryons');
  const hidden = useSyncExternalStore(hiddenIds.subscribe, hiddenIds.get);
  const items = useMemo(
    () => all.filter(({ id, status }) => status === 'done' && !hidden.includes(id)),
    [all, hidden],
  );
  return { items, query, running: all.find(isRunning) };
}

export function useTryOn(id: string) {
  const client = useQueryClient();
  return useQuery({
    queryKey: tryOnKey(id),
    queryFn: () => api.get<TryOn>(`/tryons/${encodeURIComponent(id)}`),
    meta: { persist: false },
    initialData: () =>
      client
        .getQueryData<Pages<TryOn>>(listKey)
        ?.pages.flatMap((page) => page.items)
        .find((tryOn) => tryOn.id === id),
    initialDataUpdatedAt: () => client.getQueryState(listKey)?.dataUpdatedAt,
  });
}

/** Shows a new or changed try-on everywhere, without fetching the history again. */
export function rememberTryOn(client: QueryClient, tryOn: TryOn) {
  client.setQueryData(tryOnKey(tryOn.id), tryOn);
  const list = client.getQueryData<Pages<TryOn>>(listKey);
  const isListed = list?.pages.some((page) => page.items.some(({ id }) => id === tryOn.id));
  const wasFetching = client.isFetching({ queryKey: listKey }) > 0;

  client.setQueryData(
    listKey,
    editPages<TryOn>((entries, page) =>
      isListed || page > 0
        ? entries.map((entry) => (entry.id === tryOn.id ? tryOn : entry))
        : [tryOn, ...entries],
    ),
  );
  // An answer that was already on its way would overwrite this with older news.
  if (wasFetching) void client.invalidateQueries({ queryKey: listKey });
}

export const trimHistory = (client: QueryClient): void =>
  void client.setQueryData<Pages<TryOn>>(listKey, firstPageOnly);

async function deleteForGood(client: QueryClient, ids: string[]) {
  const outcomes = await Promise.allSettled(ids.map((id) => api.delete(`/tryons/${id}`)));
  const failures = outcomes.map((outcome) =>
    outcome.status === 'rejected' && errorStatus(outcome.reason) !== 404 ? outcome : undefined,
  );
  const gone = ids.filter((_id, index) => !failures[index]);
  client.setQueryData(
    listKey,
    editPages<TryOn>((entries) => entries.filter(({ id }) => !gone.includes(id))),
  );
  // Links and canvas objects go with a look.
  for (const queryKey of [queryRoots.tryOns, queryRoots.rooms]) {
    void client.invalidateQueries({ queryKey });
  }
  const failure = failures.find(Boolean);
  if (failure) showError(failure.reason);
}

/** Hides looks at once, and deletes them when the chance to undo has passed. */
export function useDeleteTryOns() {
  const { t } = useTranslation('tryOn');
  const client = useQueryClient();

  return (ids: string[]) => {
    const unhide = () => hiddenIds.set(hiddenIds.get().filter((id) => !ids.includes(id)));
    hiddenIds.set([...hiddenIds.get(), ...ids]);
    showToast({
      message: t('history.deleted', { count: ids.length }),
      action: undoAction(unhide),
      onExpire: () => void deleteForGood(client, ids).finally(unhide),
    });
  };
}
