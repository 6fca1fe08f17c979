import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { PagedGrid } from '../components/common/PagedGrid';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { InviteCard } from '../components/rooms/InviteCard';
import { RoomRow } from '../components/rooms/RoomRow';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import { useRoomInvites, useRooms } from '../hooks/useRooms';
import { reportError } from '../services/crashReports';
import { askToNotify } from '../services/notifications';
import { space } from '../styles/theme';

export function RoomsScreen() {
  const { t } = useTranslation(['rooms', 'common']);
  const navigation = useNavigation();
  const rooms = useRooms();
  const invites = useRoomInvites().items;
  useRefetchOnFocus(rooms.query.refetch);

  useEffect(() => void askToNotify().catch(reportError), []);

  const create = {
    icon: 'add',
    label: t('list.create'),
    onPress: () => navigation.navigate('CreateRoom'),
  } as const;

  const inviteList = (
    <View style={styles.invites}>
      <AppText variant="strong" role="heading">
        {t('list.invites')}
      </AppText>
      {invites.map((invite) => (
        <InviteCard key={invite.id} invite={invite} />
      ))}
      {rooms.items.length > 0 && (
        <AppText variant="strong" role="heading" style={styles.yours}>
          {t('list.yours')}
        </AppText>
      )}
    </View>
  );

  const actions = rooms.items.length > 0 && <IconButton {...create} />;

  return (
    <Screen header={<TabHeader title={t('common:tabs.Rooms')} actions={actions} />}>
      <PagedGrid
        columns={1}
        list={rooms}
        header={invites.length > 0 ? inviteList : undefined}
        renderItem={(room) => (
          <RoomRow room={room} onPress={() => navigation.navigate('StyleRoom', { roomId: room.id })} />
        )}
        empty={
          <EmptyState
            icon="groups"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={create}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  invites: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  yours: { marginTop: space.md },
});
