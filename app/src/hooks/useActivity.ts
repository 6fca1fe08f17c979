import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Activity, News } from '#contract';
import { api } from '../services/api';
import { socialKeys } from '../services/socialKeys';
import { usePaged } from './usePaged';
import { useRefetchOnFocus } from './useRefetchOnFocus';

const NEWS_EVERY_MS = 15_000;
const NO_NEWS: News = { activity: 0, buddyRequests: 0 };

const newsQuery = { queryKey: socialKeys.news, queryFn: () => api.get<News>('/activity/news') };

/** For the tab's badge, which is always on screen and so does the polling. */
export function useNewsCount(): number {
  const { data = NO_NEWS } = useQuery({ ...newsQuery, refetchInterval: NEWS_EVERY_MS });
  return data.activity + data.buddyRequests;
}

export function useNews(): News {
  const { data = NO_NEWS, refetch } = useQuery(newsQuery);
  useRefetchOnFocus(refetch);
  return data;
}

/** Marks what it shows as seen. What was new stays marked as new until the screen is left. */
export function useActivity() {
  const client = useQueryClient();
  const { items, query } = usePaged<Activity>(socialKeys.activityList, '/activity');
  useRefetchOnFocus(query.refetch);

  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  const fresh = query.isFetchedAfterMount ? items.filter(({ id, unread }) => unread && !newIds.has(id)) : [];
  if (fresh.length > 0) setNewIds(new Set([...newIds, ...fresh.map(({ id }) => id)]));

  const until = items.find(({ unread }) => unread)?.id;
  useEffect(() => {
    if (!until) return;
    // If this fails the entries stay unread, which needs no message.
    api.post('/activity/seen', { until }).then(
      () => client.invalidateQueries({ queryKey: socialKeys.news }),
      () => undefined,
    );
  }, [client, until]);

  return { items: items.map((entry) => ({ ...entry, unread: newIds.has(entry.id) })), query };
}
