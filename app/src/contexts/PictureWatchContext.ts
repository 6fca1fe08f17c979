import { createContext } from 'react';

export type PictureState = 'loading' | 'drawn' | 'failed' | 'gone';

/** Hears from every `Picture` inside it. */
export const PictureWatchContext = createContext<((id: string, state: PictureState) => void) | null>(null);
