import { CATEGORY_OF_TYPE } from '#contract';
import { argMax } from '../../geometry/index.ts';
import type { Models } from '../../models/index.ts';
import { turn } from '../view.ts';
import { betterExtent } from './framing.ts';
import { glanceAt, lookClosely, type Glance, type Glimpse, type Look, type Source } from './look.ts';
import { blended, chanceOf, chancesOfTurns, likeliestType, type Recognition } from './recognise.ts';

export type Survey = {
  /** The probabilities that the photo shows a dressed person, and that it shows nothing to wear. */
  chances: { person: number; nothing: number };
  /** The close look at the upright garment; none when nothing stands out from the backdrop. */
  look?: Look;
  /** The clockwise turn that stands it upright. */
  angle: number;
  /** What was recognised by each look that saw it upright. */
  looks: Recognition[];
};

const QUARTER = Math.PI / 2;
/** A glance sees true proportions and the surroundings, but little detail. */
const GLANCE_SAY = 0.2;
const MOST_REFRAMINGS = 2;
/** The odds of being upright at which no other turn is tried. */
const SURELY_UPRIGHT = 6;
/** Most photos are upright as they come. */
const OWN_ORIENTATION_ODDS = 4;

type Turned = { turns: number; look: Look };

const usualOdds = (turns: number): number => (turns ? 1 : OWN_ORIENTATION_ODDS);

function oddsOfUpright({ turns, look }: Turned): number {
  const [chance] = chancesOfTurns(look.recognition);
  return (usualOdds(turns) * chance) / (1 - chance);
}

/** Shoes and accessories are photographed from every side, so only clothing has a right way up. */
function hasRightWayUp({ recognition }: Look): boolean {
  const category = CATEGORY_OF_TYPE[likeliestType([recognition]).type];
  return chanceOf('garment', [recognition]) > 0.5 && category !== 'shoes' && category !== 'accessories';
}

/** Tries the likeliest turn first, and the others only while none looks surely upright. */
async function lookUpright(models: Models, source: Source, whole: Glance): Promise<Turned> {
  const chances = chancesOfTurns(whole.recognition).map((chance, turns) => chance * usualOdds(turns));
  const order = [0, 1, 2, 3].sort((a, b) => chances[b] - chances[a]);
  let { extent } = whole;
  let reframings = 0;
  const lookTurned = async (turns: number): Promise<Turned> => {
    const look = await lookClosely(models, source, extent, turn(turns * QUARTER));
    const better = reframings < MOST_REFRAMINGS && betterExtent(look, source.photo);
    if (!better) return { turns, look };
    extent = better;
    reframings++;
    return lookTurned(turns);
  };
  const tried: Turned[] = [];
  for (const turns of order) {
    const turned = await lookTurned(turns);
    if (!tried.length && !hasRightWayUp(turned.look)) return turns ? lookTurned(0) : turned;
    if (oddsOfUpright(turned) > SURELY_UPRIGHT) return turned;
    tried.push(turned);
  }
  return tried[argMax(tried.map(oddsOfUpright))];
}

const chancesOf = (looks: Recognition[]) => ({
  person: chanceOf('person', looks),
  nothing: chanceOf('nothing', looks),
});

/** Glances at the whole photo, then looks closely at what stands out in it. */
export async function survey(models: Models, source: Source, glimpse: Glimpse): Promise<Survey> {
  const whole = await glanceAt(models, source, glimpse);
  if (!whole.extent.length) return { chances: chancesOf([whole.recognition]), angle: 0, looks: [] };
  const { turns, look } = await lookUpright(models, source, whole);
  return {
    chances: chancesOf([whole.recognition, look.recognition]),
    look: look.extent.length ? look : undefined,
    angle: turns * QUARTER,
    looks: [turns ? look.recognition : blended(look.recognition, whole.recognition, GLANCE_SAY)],
  };
}
