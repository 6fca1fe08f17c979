import type { Translations } from '../types';
import en from './en.json';

export const account: Translations<typeof en> = { en };
