import { assumedType, CATEGORIES, CATEGORY_OF_TYPE, OCCASIONS, type Gap, type GarmentType } from '#contract';
import type { TypeTally } from '../closet/wardrobe.ts';
import { BASICS, DRESS_BASIC } from './basics.ts';

/** The basics that a closet lacks, in the order of the categories. */
export function findGaps(tallies: TypeTally[]): Gap[] {
  const ownedOf = (types: GarmentType[]) =>
    tallies.reduce((owned, tally) => owned + (types.includes(assumedType(tally)) ? tally.pieces : 0), 0);
  const basics = ownedOf(DRESS_BASIC.whenOwning) > 0 ? [...BASICS, DRESS_BASIC] : BASICS;

  return basics
    .flatMap(({ types, needs }): Gap[] => {
      const owned = ownedOf(types);
      const occasions = OCCASIONS.filter((occasion) => (needs[occasion] ?? 0) > owned);
      if (occasions.length === 0) return [];
      const params = { occasions, owned, needed: Math.max(...Object.values(needs)) };
      const code = owned === 0 ? 'none_owned' : 'too_few_owned';
      return [{ category: CATEGORY_OF_TYPE[types[0]], types, reason: { code, params } }];
    })
    .sort((a, b) => CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category));
}
