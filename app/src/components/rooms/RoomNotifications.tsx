import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { INVITES_SOCKET_PATH, LastingSocket, type InvitesEvent } from '#contract';
import { roomKeys, useRoomInvites } from '../../hooks/useRooms';
import { useStayConnected } from '../../hooks/useStayConnected';
import { reportError } from '../../services/crashReports';
import { showToast } from '../../services/notices';
import { notify, onNotificationTap } from '../../services/notifications';
import { openSocket } from '../../services/sockets';

/** Keeps the invites fresh over a socket, and announces each new one in the app and to the system. */
export function RoomNotifications() {
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();
  const cache = useQueryClient();
  const { items: invites } = useRoomInvites();
  const [announced] = useState(() => new Set(invites.map(({ id }) => id)));

  const socket = useMemo(() => {
    const refresh = () => void cache.invalidateQueries({ queryKey: roomKeys.invites });
    return new LastingSocket<InvitesEvent>({
      connect: () => openSocket(INVITES_SOCKET_PATH),
      onEvent: refresh,
      // The session has ended, and the 401 that this meets returns the member to Welcome.
      onDown: (final) => final && refresh(),
    });
  }, [cache]);
  useStayConnected(socket);

  const openRooms = useCallback(
    () => navigation.navigate('Home', { screen: 'Rooms' }, { pop: true }),
    [navigation],
  );
  useEffect(() => onNotificationTap(openRooms), [openRooms]);

  useEffect(() => {
    for (const { id, inviter, roomName } of invites) {
      if (announced.has(id)) continue;
      announced.add(id);
      const message = t('invite.received', { name: inviter.displayName, room: roomName });
      showToast({ message, action: { label: t('invite.view'), onPress: openRooms } });
      notify(id, message).catch(reportError);
    }
  }, [announced, invites, openRooms, t]);

  return null;
}
