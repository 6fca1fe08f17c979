import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { REFERRAL_CREDITS, type InvitePreview } from '#contract';
import { BackHeader } from '../components/common/BackHeader';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Notice } from '../components/common/Notice';
import { QueryFallback } from '../components/common/QueryFallback';
import { Screen } from '../components/common/Screen';
import { useMe } from '../hooks/useMe';
import { roomKeys, useJoinRoom, useRooms } from '../hooks/useRooms';
import { api } from '../services/api';
import { errorText } from '../services/errors';
import { space } from '../styles/theme';

type Props = StaticScreenProps<{ code: string }>;

/** Where an invite link leads. Sign-up has already seated a newcomer; a member is asked before joining. */
export function InviteScreen({ route }: Props) {
  const { code } = route.params;
  const { t } = useTranslation(['rooms', 'common']);
  const navigation = useNavigation();
  const me = useMe();
  const rooms = useRooms();
  const join = useJoinRoom();
  const preview = useQuery({
    queryKey: roomKeys.preview(code),
    queryFn: () => api.get<InvitePreview>(`/invites/${encodeURIComponent(code)}`),
    meta: { persist: false },
  });

  // The stored list may still hold a room that the member has since been removed from.
  const listed = rooms.query.isFetching
    ? undefined
    : rooms.items.find(({ inviteCode }) => inviteCode === code);
  const roomId = (join.data ?? listed)?.id;
  useEffect(() => {
    if (roomId) navigation.dispatch(StackActions.replace('StyleRoom', { roomId }));
  }, [navigation, roomId]);

  function renderInvite({ inviterId, inviterName: name, inviterHandle: handle, roomName }: InvitePreview) {
    if (roomName !== null) {
      return (
        <EmptyState icon="groups" title={t('invite.received', { name, room: roomName })}>
          <Button
            label={t('invite.join')}
            loading={join.isPending}
            onPress={() => join.mutate(code)}
            style={styles.join}
          />
        </EmptyState>
      );
    }
    if (inviterId === me.id)
      return <EmptyState icon="card-giftcard" title={t('self_referral', { ns: 'errors' })} />;

    const bonus = t('invite.bonusPaid', { credits: REFERRAL_CREDITS });
    return (
      <EmptyState
        icon="card-giftcard"
        title={t('invite.referred', { name })}
        message={me.referredBy === inviterId ? bonus : t('referral_for_new_members', { ns: 'errors' })}
        action={{ label: t('common:actions.done'), onPress: () => navigation.goBack() }}
      >
        <Button
          variant="plain"
          label={t('invite.seeSetCard')}
          onPress={() => navigation.dispatch(StackActions.replace('MemberCard', { handle }))}
        />
      </EmptyState>
    );
  }

  return (
    <Screen scroll header={<BackHeader />}>
      {preview.data && !rooms.query.isPending ? (
        renderInvite(preview.data)
      ) : (
        <QueryFallback query={preview} />
      )}
      {join.error && <Notice message={errorText(join.error)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  join: { alignSelf: 'stretch', marginTop: space.lg },
});
