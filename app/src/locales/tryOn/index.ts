import type { Translations } from '../types';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import nl from './nl.json';
import pt from './pt.json';
import tr from './tr.json';

export const tryOn: Translations<typeof en> = { en, de, es, fr, it, nl, pt, tr };
