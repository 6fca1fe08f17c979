import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MemberList } from '../components/buddies/MemberList';
import { BackHeader } from '../components/common/BackHeader';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { useBuddiesOf } from '../hooks/useBuddies';

export function MemberBuddiesScreen({ route }: StaticScreenProps<{ handle: string }>) {
  const { t } = useTranslation('setCard');
  const buddies = useBuddiesOf(route.params.handle);

  return (
    <Screen header={<BackHeader title={t('buddies.title')} />}>
      <MemberList list={buddies} empty={<EmptyState icon="group" title={t('buddies.empty.buddies')} />} />
    </Screen>
  );
}
