import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { BuddyList, Member, RelatedMember, RelationAnswer, SetCard } from '#contract';
import { api } from '../services/api';
import { socialKeys } from '../services/socialKeys';
import { editPages, usePaged, type Pages } from './usePaged';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { cardPath } from './useSetCard';

/** The member's buddies, or the requests that they sent or received. */
export function useBuddies(relation: BuddyList = 'buddies') {
  const buddies = usePaged<RelatedMember>(socialKeys.buddies(relation), '/buddies', { params: { relation } });
  useRefetchOnFocus(buddies.query.refetch);
  return buddies;
}

export function useBuddiesOf(handle: string) {
  const buddies = usePaged<RelatedMember>(socialKeys.buddiesOf(handle), `${cardPath(handle)}/buddies`, {
    persist: false,
  });
  useRefetchOnFocus(buddies.query.refetch);
  return buddies;
}

export const useMemberSearch = (text: string) =>
  usePaged<RelatedMember>(socialKeys.search(text), '/members', { params: { q: text }, persist: false });

/** `true` sends or accepts a request. `false` withdraws, declines or removes. */
export function useBefriend({ id, handle }: Member) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (wanted: boolean) => (wanted ? api.put : api.delete)<RelationAnswer>(`/buddies/${id}`),
    onSuccess: ({ relation }) => {
      client.setQueryData<SetCard>(socialKeys.card(handle), (card) => card && { ...card, relation });
      client.setQueriesData<Pages<RelatedMember>>(
        { queryKey: socialKeys.members },
        editPages((members) =>
          members.map((member) => (member.id === id ? { ...member, relation } : member)),
        ),
      );
    },
    onSettled: () => {
      void client.invalidateQueries({ queryKey: socialKeys.members });
      void client.invalidateQueries({ queryKey: socialKeys.news });
    },
  });
}
