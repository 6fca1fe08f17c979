import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MemberList } from '../components/buddies/MemberList';
import { BackHeader } from '../components/common/BackHeader';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { useLikers } from '../hooks/useLikes';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';

export function LikersScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation('setCard');
  const likers = useLikers(route.params.id);
  useRefetchOnFocus(likers.query.refetch);

  return (
    <Screen header={<BackHeader title={t('post.likers')} />}>
      <MemberList list={likers} empty={<EmptyState icon="favorite-border" title={t('post.noLikes')} />} />
    </Screen>
  );
}
