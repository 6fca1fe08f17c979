import type { GarmentType } from '#contract';
import { clamp, distance, mean, midpoint, smoothstep } from '../../geometry/index.ts';
import { cutOf, type Cut, type Marking } from './landmarks.ts';
import type { Evidence } from './recognise.ts';

/**
 * Length over a width: nine in ten tops are shorter than this, and nine in ten dresses longer. A body or a shop's
 * form narrows the chest, but not the shoulder seams.
 */
const DRESS_PROPORTION = {
  flat: { sleeved: ['armpit', 1.85], sleeveless: ['armpit', 1.95] },
  filled: { sleeved: ['shoulder', 1.82], sleeveless: ['armpit', 2.18] },
} as const;
/** Landmarks less certain than the first say nothing of length. */
const CERTAINTY = { none: 0.6, full: 0.92 };
/** Most skirts' `waistLead` is above this, and nearly all dresses' and tops' below. */
const SKIRT_LEAD = 0.1;
const LEAD_WEIGHT = 15;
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

const limited = (evidence: number): number => clamp(evidence, -MOST_EVIDENCE, MOST_EVIDENCE) || 0;
const forLonger = (proportion: number, usual: number): number =>
  limited(WEIGHT * Math.log(proportion / usual));

function evidenceOfUpperOrSkirt(
  { landmarks, sleeves, neck, certainty, waistLead }: Marking,
  isFlat: boolean,
): Evidence {
  const length = distance(midpoint(...landmarks.neck), midpoint(...landmarks.hem));
  const [width, usual] =
    DRESS_PROPORTION[isFlat ? 'flat' : 'filled'][sleeves === 'none' ? 'sleeveless' : 'sleeved'];
  const forLength =
    forLonger(length / distance(...landmarks[width]), usual) *
    smoothstep(CERTAINTY.none, CERTAINTY.full, certainty);
  const forWaist = limited(LEAD_WEIGHT * (waistLead - SKIRT_LEAD));
  return (type) => {
    // Length tells a dress from a top, but not from a skirt.
    if (type === 'skirt') return Math.max(0, forLength) + forWaist;
    if (cutOf(type) !== 'upper') return -Infinity;
    if (type === 'dress') return forLength;
    // Nor from a coat, which a jacket or a cardigan is when it is long.
    if (type === 'coat') return sleeves === 'long' ? Math.max(forLength, forLength / 2) : forLength / 2;
    if (sleeves === 'long' && (type === 'jacket' || type === 'cardigan')) return Math.max(0, forLength / 2);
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
export const evidenceOfShape = (marking: Marking, cut: Cut, isFlat: boolean): Evidence =>
  cut === 'trousers' ? evidenceOfLegs(marking) : evidenceOfUpperOrSkirt(marking, isFlat);
