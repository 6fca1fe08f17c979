import { unbuilt } from './unbuilt';

export const roomsTab = { screen: unbuilt('Rooms'), linking: 'rooms' };

/** The number on the tab. */
export const useRoomsBadge = (): number => 0;

export const roomsScreens = {
  Invite: { screen: unbuilt<{ code: string }>('Invite'), linking: 'invite/:code' },
  SendToRoom: {
    screen: unbuilt<{ refType: 'outfit' | 'tryon' | 'item'; refId: string }>('Send'),
    linking: 'send',
  },
};
