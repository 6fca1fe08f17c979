/** Raise it when prepared bodies or garments change in shape or quality, so that stored ones are made again. */
export const ENGINE_VERSION = 4;
