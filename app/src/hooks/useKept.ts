import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

/** Like `useState`, but kept in the account's cache, so it outlasts its screen and a restart for `lifetimeMs`. */
export function useKept<Value>(name: string, lifetimeMs = Infinity) {
  const client = useQueryClient();
  const { data, dataUpdatedAt } = useQuery<Value>({ queryKey: [name], queryFn: skipToken });
  const [openedAt] = useState(Date.now);
  const keep = useCallback(
    (next: Value | ((kept: Value | undefined) => Value)) => void client.setQueryData<Value>([name], next),
    [client, name],
  );

  return [openedAt - dataUpdatedAt < lifetimeMs ? data : undefined, keep] as const;
}
