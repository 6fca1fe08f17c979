import type { ReactElement } from 'react';
import type { RelatedMember } from '#contract';
import { useOpenMember } from '../../hooks/useOpenMember';
import type { Paged } from '../../hooks/usePaged';
import { PagedGrid } from '../common/PagedGrid';
import { BuddyButton } from './BuddyButton';
import { MemberRow } from './MemberRow';

type Props = { list: Paged<RelatedMember>; empty: ReactElement };

export function MemberList({ list, empty }: Props) {
  const openMember = useOpenMember();

  return (
    <PagedGrid
      columns={1}
      list={list}
      empty={empty}
      renderItem={(member) => (
        <MemberRow
          member={member}
          onPress={() => openMember(member)}
          trailing={<BuddyButton key={member.id} member={member} relation={member.relation} />}
        />
      )}
    />
  );
}
