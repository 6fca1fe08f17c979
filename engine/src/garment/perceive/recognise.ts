import {
  CATEGORIES,
  CATEGORY_OF_TYPE,
  GARMENT_TYPES,
  PATTERNS,
  type Category,
  type GarmentType,
  type Pattern,
} from '#contract';
import { argMax, mean, sum } from '../../geometry/index.ts';
import type { Features } from '../../models/backbone.ts';
import type { Models } from '../../models/index.ts';

const SCENES = ['garment', 'person', 'nothing'] as const;
type Scene = (typeof SCENES)[number];

/** Logits, each list in the order of its names. */
export type Recognition = Record<'scene' | 'turns' | 'type' | 'pattern', number[]>;

export async function recognise(models: Models, { summary, tokens }: Features): Promise<Recognition> {
  const network = await models.network('tags.onnx');
  const { scene, turns, type, pattern } = await network({
    summary: { data: summary, dims: [1, summary.length] },
    tokens,
  });
  return { scene: [...scene.data], turns: [...turns.data], type: [...type.data], pattern: [...pattern.data] };
}

function softmax(logits: number[]): number[] {
  const highest = Math.max(...logits);
  const weights = logits.map((logit) => Math.exp(logit - highest));
  const total = sum(weights);
  return weights.map((weight) => weight / total);
}

/** The probabilities that several looks at one garment give together. */
const agreed = (looks: Recognition[], key: keyof Recognition): number[] =>
  softmax(looks[0][key].map((_, index) => mean(looks.map((look) => look[key][index]))));

export const chanceOf = (scene: Scene, looks: Recognition[]): number =>
  agreed(looks, 'scene')[SCENES.indexOf(scene)];

/** The probabilities that 0 to 3 clockwise quarter turns stand the garment upright. */
export const chancesOfTurns = ({ turns }: Recognition): number[] => softmax(turns);

/** What else is known about each type, in log odds. */
export type Evidence = (type: GarmentType) => number;

/** The likeliest type of the likeliest category, and that category's probability. */
export function likeliestType(
  looks: Recognition[],
  evidence: Evidence = () => 0,
): { type: GarmentType; confidence: number } {
  const chances = softmax(
    agreed(looks, 'type').map((chance, index) => Math.log(chance) + evidence(GARMENT_TYPES[index])),
  );
  const within = (category: Category) =>
    chances.map((chance, index) => (CATEGORY_OF_TYPE[GARMENT_TYPES[index]] === category ? chance : 0));
  const likeliest = within(CATEGORIES[argMax(CATEGORIES.map((category) => sum(within(category))))]);
  return { type: GARMENT_TYPES[argMax(likeliest)], confidence: Math.min(1, sum(likeliest)) };
}

export const likeliestPattern = (looks: Recognition[]): Pattern => PATTERNS[argMax(agreed(looks, 'pattern'))];
