import { useTranslation } from 'react-i18next';
import { useMemberSearch } from '../../hooks/useBuddies';
import { EmptyState } from '../common/EmptyState';
import { InviteButton } from './InviteButton';
import { MemberList } from './MemberList';

export function SearchResults({ text }: { text: string }) {
  const { t } = useTranslation('setCard');
  const empty = (
    <EmptyState icon="person-search" title={t('buddies.noMatch')} message={t('buddies.noMatchHint')}>
      <InviteButton />
    </EmptyState>
  );
  return <MemberList list={useMemberSearch(text)} empty={empty} />;
}
