import type { Translations } from '../types';
import en from './en.json';

export const setCard: Translations<typeof en> = { en };
