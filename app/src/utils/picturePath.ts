import type { Rendition } from '#contract';

export const picturePath = (url: string, size?: Rendition) => (size ? `${url}?size=${size}` : url);
