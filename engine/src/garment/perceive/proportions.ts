import type { GarmentType } from '#contract';
import { clamp, distance, mean, midpoint } from '../../geometry/index.ts';
import { isStrapless } from '../shape/straps.ts';
import { cutOf, type Cut, type Marking } from './landmarks.ts';
import type { Evidence } from './recognise.ts';

/** Length over chest width: nine in ten tops are shorter than this, and nine in ten dresses longer. */
const DRESS_PROPORTION = { sleeved: 1.85, sleeveless: 1.95 };
/** Inseam over rise: nineteen in twenty shorts are shorter than this, and nearly all trousers longer. */
const TROUSERS_PROPORTION = 1;
const WEIGHT = 11;
const MOST_EVIDENCE = 4;
const UNLIKELY = -1.5;
const UNLIKELY_WITH_SLEEVES: Record<Marking['sleeves'], GarmentType[]> = {
  none: ['t_shirt', 'long_sleeve', 'polo'],
  short: ['tank_top', 'long_sleeve', 'sweater', 'hoodie', 'jacket', 'coat'],
  long: ['tank_top', 't_shirt'],
};

const forLonger = (proportion: number, usual: number): number =>
  clamp(WEIGHT * Math.log(proportion / usual), -MOST_EVIDENCE, MOST_EVIDENCE) || 0;

function evidenceOfUpper(marking: Marking): Evidence {
  const { landmarks, sleeves, neck } = marking;
  const length = distance(midpoint(...landmarks.neck), midpoint(...landmarks.hem));
  const usual = DRESS_PROPORTION[sleeves === 'none' ? 'sleeveless' : 'sleeved'];
  const forLength = forLonger(length / distance(...landmarks.armpit), usual);
  return (type) => {
    // What is long and ends in a straight band is as likely to hang from the waist.
    if (type === 'skirt' && isStrapless(marking)) return forLength;
    if (cutOf(type) !== 'upper') return -Infinity;
    if (type === 'dress') return forLength;
    if (type === 'coat') return forLength / 2;
    const lacksNeck = (type === 'hoodie' && neck !== 'hood') || (type === 't_shirt' && neck === 'collar');
    return lacksNeck || UNLIKELY_WITH_SLEEVES[sleeves].includes(type) ? UNLIKELY : 0;
  };
}

function evidenceOfLegs({ landmarks: { waist, crotch, legInner } }: Marking): Evidence {
  const inseam = mean(legInner.map((hem) => distance(crotch, hem)));
  const forLength = forLonger(inseam / distance(midpoint(...waist), crotch), TROUSERS_PROPORTION);
  return (type) => (cutOf(type) !== 'trousers' ? -Infinity : type === 'shorts' ? -forLength : 0);
}

/** The backbone sees the garment stretched to a square, so its true proportions are news. */
export const evidenceOfShape = (marking: Marking, cut: Exclude<Cut, 'skirt'>): Evidence =>
  cut === 'upper' ? evidenceOfUpper(marking) : evidenceOfLegs(marking);
