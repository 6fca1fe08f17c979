import { add, distance, point, scale, sum, transform, type Point } from '../../geometry/index.ts';
import type { Pixels } from '../../image/index.ts';
import type { Models } from '../../models/index.ts';
import { readWindow, sigmoid, toPhoto, windowAround, type Window } from './window.ts';

export type Detection = { score: number; body: Window };

const INPUT_SIZE = 224;
const VALUES_PER_ANCHOR = 12;
const ANCHOR_LAYERS = [
  { stride: 8, perCell: 2 },
  { stride: 16, perCell: 2 },
  { stride: 32, perCell: 6 },
];
const MIN_SCORE = 0.25;
/** Heads that are closer than this share of the way from hips to head belong to one person. */
const SAME_HEAD = 0.2;

const ANCHORS = ANCHOR_LAYERS.flatMap(({ stride, perCell }) => {
  const cells = INPUT_SIZE / stride;
  return Array.from({ length: cells * cells * perCell }, (_, index) => {
    const cell = Math.floor(index / perCell);
    return point(((cell % cells) + 0.5) * stride, (Math.floor(cell / cells) + 0.5) * stride);
  });
});

type Candidate = { score: number; hips: Point; above: Point };

/** Surest first. */
export async function detectPeople(models: Models, photo: Pixels): Promise<Detection[]> {
  const window = wholePhoto(photo);
  const detector = await models.personDetector();
  const [boxes, logits] = await detector(await readWindow(photo, window, INPUT_SIZE, -1));
  const map = toPhoto(window, INPUT_SIZE);
  const candidates = ANCHORS.flatMap((anchor, index): Candidate[] => {
    const score = sigmoid(logits[index]);
    if (score < MIN_SCORE) return [];
    const values = boxes.subarray(index * VALUES_PER_ANCHOR);
    const place = (at: number) => transform(map, add(anchor, point(values[at], values[at + 1])));
    return [{ score, hips: place(4), above: place(6) }];
  });
  return groupByPerson(candidates).map(average);
}

const wholePhoto = ({ width, height }: Pixels): Window => ({
  centre: point(width / 2, height / 2),
  side: Math.max(width, height),
  angle: 0,
});

function groupByPerson(candidates: Candidate[]): Candidate[][] {
  const groups: Candidate[][] = [];
  for (const candidate of candidates.toSorted((a, b) => b.score - a.score)) {
    const group = groups.find(
      ([best]) => distance(best.above, candidate.above) < SAME_HEAD * distance(best.hips, best.above),
    );
    if (group) group.push(candidate);
    else groups.push([candidate]);
  }
  return groups;
}

function average(group: Candidate[]): Detection {
  const total = sum(group.map(({ score }) => score));
  const place = (key: 'hips' | 'above') =>
    group.map((candidate) => scale(candidate[key], candidate.score / total)).reduce(add);
  return { score: group[0].score, body: windowAround(place('hips'), place('above')) };
}
