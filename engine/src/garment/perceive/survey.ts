import { argMax } from '../../geometry/index.ts';
import type { Models } from '../../models/index.ts';
import { turn } from '../view.ts';
import { lookAtWhole, lookClosely, type Look, type Source } from './look.ts';
import { chanceOf, uprightAngle, type Recognition, type Scene } from './recognise.ts';

export type Survey = {
  scene: Scene;
  /** The close look at the upright garment; none when nothing stands out from the backdrop. */
  look?: Look;
  /** The clockwise turn that stands it upright. */
  angle: number;
  /** What every look recognised, the closest last. */
  looks: Recognition[];
};

/** Turning a garment that was upright does more harm than leaving one on its side, which is rare. */
const LEAST_CHANCE_TO_TURN = 0.6;
/** Refusing a real garment does more harm than tagging something that is none. */
const LEAST_CHANCE_OF_NOTHING = 0.6;

function turnWanted({ recognition }: Look): number {
  const { angle, chance } = uprightAngle(recognition);
  return chance > LEAST_CHANCE_TO_TURN ? angle : 0;
}

function sceneOf(looks: Recognition[]): Scene {
  if (chanceOf('nothing', looks) > LEAST_CHANCE_OF_NOTHING) return 'nothing';
  const choices = ['garment', 'person'] as const;
  return choices[argMax(choices.map((scene) => chanceOf(scene, looks)))];
}

/** Looks at the whole photo, then closely at what stands out, and once more if that is still not upright. */
export async function survey(models: Models, source: Source): Promise<Survey> {
  const whole = await lookAtWhole(models, source);
  if (!whole.extent.length) return { scene: sceneOf([whole.recognition]), angle: 0, looks: [] };
  let angle = turnWanted(whole);
  let look = await lookClosely(models, source, whole.extent, turn(angle));
  if (look.extent.length && turnWanted(look)) {
    angle += turnWanted(look);
    look = await lookClosely(models, source, look.extent, turn(angle));
  }
  const looks = [whole.recognition, look.recognition];
  return { scene: sceneOf(looks), look: look.extent.length ? look : undefined, angle, looks };
}
