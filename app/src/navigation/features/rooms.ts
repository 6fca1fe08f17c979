import { useRoomInvites } from '../../hooks/useRooms';
import { CreateRoomScreen } from '../../screens/CreateRoomScreen';
import { InviteScreen } from '../../screens/InviteScreen';
import { RoomsScreen } from '../../screens/RoomsScreen';
import { SendToRoomScreen } from '../../screens/SendToRoomScreen';
import { StyleRoomScreen } from '../../screens/StyleRoomScreen';

export const roomsTab = { screen: RoomsScreen, linking: 'rooms' };

/** The number on the tab. */
export const useRoomsBadge = (): number => useRoomInvites().items.length;

export const roomsScreens = {
  CreateRoom: { screen: CreateRoomScreen, linking: 'new-room' },
  StyleRoom: { screen: StyleRoomScreen, linking: 'rooms/:roomId' },
  SendToRoom: { screen: SendToRoomScreen, linking: 'send' },
  Invite: { screen: InviteScreen, linking: 'invite/:code' },
};
