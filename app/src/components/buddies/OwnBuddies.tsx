import { useTranslation } from 'react-i18next';
import type { BuddyList } from '#contract';
import { useBuddies } from '../../hooks/useBuddies';
import { EmptyState } from '../common/EmptyState';
import { MemberList } from './MemberList';

export function OwnBuddies({ list }: { list: BuddyList }) {
  const { t } = useTranslation('setCard');
  const empty = (
    <EmptyState icon="group" title={t(`buddies.empty.${list}`)} message={t('buddies.emptyHint')} />
  );
  return <MemberList list={useBuddies(list)} empty={empty} />;
}
