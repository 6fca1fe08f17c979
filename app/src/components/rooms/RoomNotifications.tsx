export function RoomNotifications() {
  return null;
}
