import type { Translations } from '../types';
import en from './en.json';

export const common: Translations<typeof en> = { en };
