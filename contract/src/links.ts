/** Addresses that members pass around. The web app's other screens live under `APP_PATH`, clear of the API. */
export const APP_PATH = '/app';
export const invitePath = (code: string): string => `${APP_PATH}/invite/${code}`;
export const setCardPath = (handle: string): string => `${APP_PATH}/u/${handle}`;
export const sharedLookPath = (token: string): string => `/s/${token}`;
