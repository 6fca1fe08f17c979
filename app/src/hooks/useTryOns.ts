import type { TryOn } from '#contract';
import { queryRoots } from '../services/queryKeys';
import { usePaged } from './usePaged';

/** The member's finished looks, newest first. */
export function useTryOns() {
  const { items, query } = usePaged<TryOn>([...queryRoots.tryOns, 'list'], '/tryons');
  return { items: items.filter((tryOn) => tryOn.status === 'done'), query };
}
