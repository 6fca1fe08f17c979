export type Clock = { now(): Date };

export const systemClock: Clock = { now: () => new Date() };

export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const addSeconds = (time: Date, seconds: number): Date => new Date(time.getTime() + seconds * 1000);
