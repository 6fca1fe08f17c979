import type { Translations } from '../types';
import en from './en.json';

export const tryOn: Translations<typeof en> = { en };
