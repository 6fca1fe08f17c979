import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ShareLink } from '#contract';
import { api } from '../services/api';
import { showError, showToast } from '../services/notices';
import { queryRoots } from '../services/queryKeys';
import { shareLink } from '../services/share';
import { editPages, usePaged } from './usePaged';

const queryKey = queryRoots.shareLinks;

export function useShareLinks() {
  const { t } = useTranslation('tryOn');
  const client = useQueryClient();
  const list = usePaged<ShareLink>(queryKey, '/shares');

  const send = (link: ShareLink) => void shareLink(link.url, t('links.message')).catch(showError);

  const create = useMutation({
    mutationFn: (tryOnId: string) => api.post<ShareLink>(`/tryons/${tryOnId}/share`),
    onSuccess: (link) => {
      send(link);
      return client.invalidateQueries({ queryKey });
    },
  });

  // The link stays listed until the server has stopped it: the member must not think it dead while it works.
  const stop = useMutation({
    mutationFn: (id: string) => api.delete(`/shares/${id}`),
    onSuccess: (_answer, id) => {
      client.setQueryData(
        queryKey,
        editPages<ShareLink>((links) => links.filter((link) => link.id !== id)),
      );
      showToast({ message: t('links.stopped') });
    },
    onError: () => client.invalidateQueries({ queryKey }),
  });

  return { list, send, create, stop };
}
