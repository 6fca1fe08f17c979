import type { Translations } from '../types';
import en from './en.json';

export const closet: Translations<typeof en> = { en };
