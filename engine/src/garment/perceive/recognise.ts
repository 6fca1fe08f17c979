import {
  CATEGORIES,
  CATEGORY_OF_TYPE,
  GARMENT_TYPES,
  PATTERNS,
  type Category,
  type GarmentType,
  type Pattern,
} from '#contract';
import { argMax, lerp, mean, softmax, sum } from '../../geometry/index.ts';
import type { Features } from '../../models/backbone.ts';
import type { Floats } from '../../models/onnx.ts';

const SCENES = ['garment', 'person', 'nothing'] as const;
type Scene = (typeof SCENES)[number];

/** Logits, each list in the order of its names. */
export type Recognition = Record<'scene' | 'turns' | 'type' | 'pattern' | 'hanger', number[]>;

export const probeInputs = ({ summary, tokens }: Features): Record<string, Floats> => ({
  summary: { data: summary, dims: [1, summary.length] },
  tokens,
});

export const recognitionOf = ({
  scene,
  turns,
  type,
  pattern,
  hanger,
}: Record<string, Floats>): Recognition => ({
  scene: [...scene.data],
  turns: [...turns.data],
  type: [...type.data],
  pattern: [...pattern.data],
  hanger: [...hanger.data],
});

/** In log odds. A glance goes by the outline, and can be quite sure that a halter top is a hat. */
const GLANCE_SUREST = 4;

/** `say` is the glance's share. */
export function blended(close: Recognition, glance: Recognition, say: number): Recognition {
  const least = Math.max(...glance.type) - GLANCE_SUREST;
  const modest = { ...glance, type: glance.type.map((logit) => Math.max(logit, least)) };
  const mixed = (key: keyof Recognition) =>
    close[key].map((logit, index) => lerp(logit, modest[key][index], say));
  return {
    scene: mixed('scene'),
    turns: mixed('turns'),
    type: mixed('type'),
    pattern: mixed('pattern'),
    hanger: mixed('hanger'),
  };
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

export const isOnHanger = (looks: Recognition[]): boolean => agreed(looks, 'hanger')[1] > 0.5;

export const likeliestPattern = (looks: Recognition[]): Pattern => PATTERNS[argMax(agreed(looks, 'pattern'))];
