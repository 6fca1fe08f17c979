import type { GarmentType, Occasion } from '#contract';

/** Pieces of any of `types`, which share a category, and how many of them each occasion needs. */
export type Basic = { types: GarmentType[]; needs: Partial<Record<Occasion, number>> };

export const BASICS: Basic[] = [
  { types: ['t_shirt', 'long_sleeve', 'polo'], needs: { casual: 3, sporty: 2, streetwear: 2 } },
  { types: ['shirt', 'blouse'], needs: { business: 2, date_night: 1, elegant: 1 } },
  { types: ['sweater'], needs: { casual: 1 } },
  { types: ['hoodie'], needs: { sporty: 1, streetwear: 1 } },
  { types: ['jeans'], needs: { casual: 1, streetwear: 1 } },
  { types: ['trousers', 'skirt'], needs: { business: 2, date_night: 1, elegant: 1 } },
  { types: ['joggers', 'shorts'], needs: { sporty: 1 } },
  { types: ['sneakers'], needs: { casual: 1, sporty: 1, streetwear: 1 } },
  { types: ['smart_shoes', 'heels'], needs: { business: 1, date_night: 1, elegant: 1 } },
  { types: ['belt', 'bag'], needs: { business: 1 } },
  { types: ['blazer'], needs: { business: 1 } },
  { types: ['jacket', 'cardigan'], needs: { casual: 1, streetwear: 1 } },
  { types: ['coat'], needs: { elegant: 1 } },
];

/** Not everybody wears dresses, so one is asked only of a closet that holds one of these. */
export const DRESS_BASIC: Basic & { whenOwning: GarmentType[] } = {
  types: ['dress'],
  needs: { date_night: 1, elegant: 1 },
  whenOwning: ['skirt', 'blouse', 'heels'],
};
