import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { idSchema, type Room, type RoomSnapshot } from '#contract';
import { BackHeader } from '../components/common/BackHeader';
import { EmptyState } from '../components/common/EmptyState';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { QueryFallback } from '../components/common/QueryFallback';
import { Screen } from '../components/common/Screen';
import { RoomView } from '../components/rooms/RoomView';
import { useIsOnline } from '../contexts/ConnectionContext';
import { useLiveRoom } from '../hooks/useLiveRoom';
import { useRooms } from '../hooks/useRooms';

type Props = StaticScreenProps<{ roomId: string }>;

/** What an offline device can show of a room that it knows only from the list. */
const outlineOf = (room: Room): RoomSnapshot => ({
  seq: 0,
  room,
  objects: [],
  reactions: [],
  ratings: [],
  messages: [],
  earlierCursor: null,
});

export function StyleRoomScreen({ route }: Props) {
  const { roomId } = route.params;
  const { t } = useTranslation('errors');
  const live = useLiveRoom(roomId);
  const isOffline = !useIsOnline() || live.connection === 'offline';
  const rooms = useRooms();
  const listed = rooms.items.find(({ id }) => id === roomId);

  if (live.connection === 'ended' || !idSchema.safeParse(roomId).success) {
    return (
      <Screen header={<BackHeader />}>
        <EmptyState icon="lock-outline" title={t('room_unavailable')} />
      </Screen>
    );
  }

  const content = live.content ?? (isOffline && listed ? outlineOf(listed) : null);
  if (content) return <RoomView {...live} content={content} />;

  return (
    <Screen header={<BackHeader title={listed?.name} />} hideOffline>
      <OfflineBanner visible={isOffline} />
      <QueryFallback query={rooms.query} />
    </Screen>
  );
}
