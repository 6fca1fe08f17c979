import {
  argMin,
  centroid,
  clamp,
  move,
  point,
  direction,
  distance,
  dot,
  subtract,
  type Point,
} from '../../geometry/index.ts';
import {
  BOBBLE_RADIUS,
  bobble,
  bobbleCentre,
  blockMarks,
  blockSheets,
  type Block,
  type HatStyle,
} from '../../solid/block.ts';
import { projection } from '../../solid/space.ts';
import { HAT_STYLES, type Bearing } from '../perceive/accessory.ts';
import type { Hat } from '../types.ts';
import { DOUBT, findPose, type Habit, type Sight } from './pose.ts';
import { liftSkin, type Swatch } from './skin.ts';

/** Soft hats are photographed lying flat, which looks like a level view from the front. */
const FLAT: Habit = { usual: [0, 0.05, 0, 0, 0], spread: [0.05, 0.08, 3, 0.02, 1] };
const HABITS: Record<HatStyle, Habit> = {
  cap: { usual: [0, 0.6, 0, 0, 0], spread: [1.5, 0.7, 0.5, 0.2, 0.3] },
  brimmed: { usual: [0, 0.7, 0, 0, 0], spread: [0.05, 1, 0.5, 0.2, 0.3] },
  knit: FLAT,
  bucket: FLAT,
};
/** A crown looks taller in a photo, from above or laid flat, than when it is `worn`. */
const BLOCKS: Record<HatStyle, { height: number; worn: number; brims: number[] }> = {
  cap: { height: 1.32, worn: 1.14, brims: [0.9] },
  knit: { height: 1.6, worn: 1.55, brims: [0] },
  bucket: { height: 1.2, worn: 0.88, brims: [0.36, 0.48] },
  brimmed: { height: 1.2, worn: 1.06, brims: [0.42, 0.65, 0.95] },
};
/** Stretched over a head, a knitted hat is neither as squat nor as tall as it can be when flat. */
const KNIT_HEIGHTS = [1.42, 1.65] as const;

/** As a share of the hat's area. */
const SMALLEST_BOBBLE = 0.035;
const MOST_MISFIT = 0.008;

function sightOf(style: HatStyle, { marks }: Bearing, points: Point[]): Sight {
  const [[top], [front], [peak]] = [marks.top, marks.front, marks.peak];
  if (style === 'cap' || style === 'brimmed') return { marks: [top, front, peak], outline: points };
  // A bobble and ear flaps are no part of the crown.
  const [down, height] = [direction(top, front), distance(top, front)];
  const isCrown = (at: Point) => Math.abs(dot(subtract(at, top), down) / height - 0.5) < 0.54;
  return { marks: [top, front], outline: [top, front, ...points.filter(isCrown)] };
}

/** What stands above a knitted hat's crown, if it is round and large enough. */
function liftBobble({ marks: [top, front] }: Sight, points: Point[], block: Block, swatch: Swatch) {
  const [up, height] = [direction(front, top), distance(top, front)];
  const above = points.filter((at) => dot(subtract(at, top), up) > 0.04 * height);
  if (block.style !== 'knit' || above.length < SMALLEST_BOBBLE * points.length) return null;
  const centre = centroid(above);
  const reach = Math.max(...above.map((at) => distance(at, centre)));
  if (Math.max(...above.map((at) => dot(subtract(at, centre), up))) < 0.55 * reach) return null;
  const zoom = (0.7 * reach) / BOBBLE_RADIUS;
  const origin = move(centre, point(0, 1), zoom * bobbleCentre(block)[1]);
  const project = projection({ yaw: 0, pitch: 0, roll: 0, zoom, origin });
  return liftSkin(bobble(block), { project, toPhoto: (at) => at }, swatch);
}

function tryBlocks(style: HatStyle, sight: Sight, doubt: number) {
  return BLOCKS[style].brims.map((brim) => {
    const block: Block = { style, height: BLOCKS[style].height, brim };
    const sheets = blockSheets(block);
    const [top, band, edge] = blockMarks(block);
    const marks = sight.marks.length > 2 ? [top, band, edge] : [top, edge];
    const posed = findPose({ sheets, marks }, sight, HABITS[style]);
    return { sight, block, sheets, posed, misfit: posed.misfit + DOUBT.cost * doubt };
  });
}

/** Null when no block fits what the photo shows. */
export async function liftHat(bearing: Bearing, points: Point[], swatch: Swatch): Promise<Hat | null> {
  const fits = HAT_STYLES.flatMap((style, index) => {
    const doubt = Math.max(...bearing.hat) - bearing.hat[index];
    return doubt > DOUBT.most ? [] : tryBlocks(style, sightOf(style, bearing, points), doubt);
  });
  const { sight, block, sheets, posed } = fits[argMin(fits.map(({ misfit }) => misfit))];
  const skins = await Promise.all(sheets.map((sheet) => liftSkin(sheet, posed, swatch)));
  const height =
    block.style === 'knit'
      ? clamp(BLOCKS.knit.worn * Math.exp(posed.pose[4]), ...KNIT_HEIGHTS)
      : BLOCKS[block.style].worn;
  if (posed.misfit > MOST_MISFIT || !skins.every((skin) => skin !== null)) return null;
  const tuft = await liftBobble(sight, points, block, swatch);
  return { block: { ...block, height, hasBobble: Boolean(tuft) }, skins: tuft ? [...skins, tuft] : skins };
}
