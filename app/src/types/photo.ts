export type PhotoOrigin = 'camera' | 'library';

/** A picture on this device. In a browser, `uri` is a blob: address. */
export type LocalPhoto = { uri: string; mimeType?: string };

export type PickOutcome =
  { status: 'picked'; photo: LocalPhoto } | { status: 'cancelled' } | { status: 'denied' };

export type SaveOutcome = 'saved' | 'downloaded' | 'denied';

/** `downloaded` and `copied` are what a browser with no share sheet does instead. */
export type ShareOutcome = 'shared' | 'downloaded' | 'copied' | 'cancelled';

export type PhotoDropListener = { onPhoto: (photo: LocalPhoto) => void; onHover: (isOver: boolean) => void };
