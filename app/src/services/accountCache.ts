import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient, type Query } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import type { User } from '#contract';
import { reportError } from './crashReports';
import { ApiError, isPassing } from './errors';
import { showError } from './notices';
import { queryRoots } from './queryKeys';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps a query out of the device's storage. */
    queryMeta: { persist?: boolean };
    /** `inlineError: true` says that the screen shows the failure itself, so no toast does. */
    mutationMeta: { inlineError?: boolean };
  }
}

const KEPT_MS = 14 * 24 * 60 * 60 * 1000;
const FRESH_MS = 10_000;
const RETRIES = 2;

export const createQueryClient = () =>
  new QueryClient({
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (!mutation.meta?.inlineError) showError(error);
        else if (!(error instanceof ApiError)) reportError(error);
      },
    }),
    defaultOptions: {
      queries: {
        gcTime: KEPT_MS,
        staleTime: FRESH_MS,
        retry: (failures, error) => failures < RETRIES && isPassing(error),
      },
      // Offline, a change fails at once and says so. Left waiting, it would be lost when the app closes.
      mutations: { networkMode: 'always' },
    },
  });

// A query whose refresh failed still holds what the member last saw.
const isWorthKeeping = ({ state, meta }: Query) =>
  state.data !== undefined && meta?.persist !== false && Date.now() - state.dataUpdatedAt < KEPT_MS;

/** One member's server state, kept on the device for reading offline. */
export function openAccountCache(user: User) {
  const key = `cache.${user.id}`;
  let isErased = false;

  const client = createQueryClient();
  client.setQueryData(queryRoots.me, user, { updatedAt: 0 });

  const persister = createAsyncStoragePersister({
    key,
    storage: {
      getItem: (name) => AsyncStorage.getItem(name),
      removeItem: (name) => AsyncStorage.removeItem(name),
      // Writes are throttled, so one may come due after sign-out.
      setItem: (name, value) => (isErased ? undefined : AsyncStorage.setItem(name, value)),
    },
  });

  const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
    persister,
    maxAge: KEPT_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: isWorthKeeping },
  };

  async function erase() {
    isErased = true;
    await client.cancelQueries();
    await AsyncStorage.removeItem(key);
  }

  return { client, persistOptions, erase };
}

export type AccountCache = ReturnType<typeof openAccountCache>;
