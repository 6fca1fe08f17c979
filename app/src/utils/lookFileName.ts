import type { TryOn } from '#contract';
import type { ShareForm } from '../types/tryOn';

const SUFFIXES = { photo: '', beforeAfter: '-before-after', story: '-story' };

export const lookFileName = ({ id, createdAt }: TryOn, form: ShareForm = 'photo') =>
  `try-on-${createdAt.slice(0, 10)}-${id.slice(-4)}${SUFFIXES[form]}`;
