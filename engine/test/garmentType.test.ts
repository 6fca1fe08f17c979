import { expect, test } from 'vitest';
import { GARMENT_TYPES } from '#contract';
import { evidenceOfShape } from '../src/garment/perceive/proportions.ts';
import { blended, likeliestType } from '../src/garment/perceive/recognise.ts';
import { point } from '../src/geometry/index.ts';

const across = (y) => [point(0, y), point(100, y)];
const marked = (length, rest = {}) => ({
  landmarks: {
    neck: across(0),
    shoulder: [point(-15, 10), point(115, 10)],
    armpit: across(50),
    hem: across(length),
  },
  sleeves: 'short',
  neck: 'round',
  certainty: 0.97,
  waistLead: -0.2,
  ...rest,
});

test('a length that makes a flat garment a dress leaves a filled one a top', () => {
  expect(evidenceOfShape(marked(225), 'upper', true)('dress')).toBeGreaterThan(0);
  expect(evidenceOfShape(marked(225), 'upper', false)('dress')).toBeLessThan(0);
  expect(evidenceOfShape(marked(290), 'upper', false)('dress')).toBeGreaterThan(2);
});

test('landmarks that were guessed say nothing of length', () => {
  expect(evidenceOfShape(marked(900, { certainty: 0.5 }), 'upper', true)('dress')).toBe(0);
});

test.each(['upper', 'skirt'])(
  'the waistband tells a long skirt from a dress, whichever was seen first (%s)',
  (cut) => {
    const forSkirt = (waistLead) => {
      const evidence = evidenceOfShape(marked(260, { waistLead }), cut, true);
      return evidence('skirt') - evidence('dress');
    };
    expect(forSkirt(0.25)).toBeGreaterThan(1);
    expect(forSkirt(-0.05)).toBeLessThan(-1);
  },
);

test('length does not make a dress of a coat with long sleeves', () => {
  const evidence = evidenceOfShape(marked(260, { sleeves: 'long' }), 'upper', true);
  expect(evidence('coat')).toBe(evidence('dress'));
  expect(evidence('jacket')).toBeGreaterThan(evidence('shirt'));
});

test('a glance that is sure of a hat tips a close call, and does not overrule a clear one', () => {
  const seeing = (logits) => ({
    scene: [],
    turns: [],
    pattern: [],
    hanger: [],
    type: GARMENT_TYPES.map((type) => logits[type] ?? -20),
  });
  const named = (hat) => likeliestType([blended(seeing({ tank_top: 0, hat }), seeing({ hat: 0 }), 0.2)]).type;
  expect([named(-0.3), named(-2)]).toEqual(['hat', 'tank_top']);
});
