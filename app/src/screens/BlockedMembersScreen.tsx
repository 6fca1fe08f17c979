import { useTranslation } from 'react-i18next';
import { MemberRow } from '../components/buddies/MemberRow';
import { BackHeader } from '../components/common/BackHeader';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { PagedGrid } from '../components/common/PagedGrid';
import { Screen } from '../components/common/Screen';
import { useBlockedMembers, useSetBlocked } from '../hooks/useModeration';

export function BlockedMembersScreen() {
  const { t } = useTranslation('setCard');
  const blocked = useBlockedMembers();
  const { mutate, isPending, variables } = useSetBlocked();

  return (
    <Screen header={<BackHeader title={t('safety.blockedTitle')} />}>
      <PagedGrid
        columns={1}
        list={blocked}
        empty={<EmptyState icon="block" title={t('safety.nobodyBlocked')} message={t('safety.howToBlock')} />}
        renderItem={(member) => (
          <MemberRow
            member={member}
            trailing={
              <Button
                small
                variant="secondary"
                label={t('safety.unblock')}
                loading={isPending && variables.id === member.id}
                onPress={() => mutate({ id: member.id, blocked: false })}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
