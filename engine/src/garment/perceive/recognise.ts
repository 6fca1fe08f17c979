import { CATEGORY_OF_TYPE, GARMENT_TYPES, PATTERNS, type GarmentType, type Pattern } from '#contract';
import { argMax, mean, sum } from '../../geometry/index.ts';
import type { Features } from '../../models/backbone.ts';
import type { Models } from '../../models/index.ts';

const SCENES = ['garment', 'person', 'nothing'] as const;
export type Scene = (typeof SCENES)[number];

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

/** The clockwise angle that stands the garment upright, and the probability that it does. */
export function uprightAngle(look: Recognition): { angle: number; chance: number } {
  const chances = softmax(look.turns);
  const turns = argMax(chances);
  return { angle: (turns * Math.PI) / 2, chance: chances[turns] };
}

/** The likeliest type of the likeliest category, and that category's probability. */
export function likeliestType(
  looks: Recognition[],
  allowed: (type: GarmentType) => boolean = () => true,
): { type: GarmentType; confidence: number } {
  const chances = agreed(looks, 'type');
  const candidates = GARMENT_TYPES.map((type, index) => ({ type, chance: chances[index] })).filter(
    ({ type }) => allowed(type),
  );
  const total = (some: typeof candidates) => sum(some.map(({ chance }) => chance));
  const [best] = candidates
    .map(({ type, chance }) => {
      const siblings = candidates.filter((other) => CATEGORY_OF_TYPE[other.type] === CATEGORY_OF_TYPE[type]);
      return { type, chance, confidence: total(siblings) / total(candidates) };
    })
    .sort((a, b) => b.confidence - a.confidence || b.chance - a.chance);
  return { type: best.type, confidence: best.confidence };
}

export const likeliestPattern = (looks: Recognition[]): Pattern => PATTERNS[argMax(agreed(looks, 'pattern'))];
