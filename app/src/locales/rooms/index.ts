import type { Translations } from '../types';
import en from './en.json';

export const rooms: Translations<typeof en> = { en };
