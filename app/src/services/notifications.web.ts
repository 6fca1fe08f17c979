// expo-notifications cannot raise a notification in a browser, where invites show in the app only.

export async function askToNotify(): Promise<void> {}

export async function notify(_id: string, _body: string): Promise<void> {}

export const onNotificationTap = (_handle: () => void) => () => {};
