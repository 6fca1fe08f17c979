import { CATEGORY_OF_TYPE, type Category, type GarmentType } from '#contract';
import { showsPerson } from '../../body/check.ts';
import { findFigure } from '../../body/index.ts';
import { pointsNear } from '../../body/measure/nearby.ts';
import { classChances } from '../../body/parse/chances.ts';
import { sharpenLabels } from '../../body/parse/sharpen.ts';
import { Label, type Figure } from '../../body/types.ts';
import { labelsOf } from '../../body/view.ts';
import { midpoint } from '../../geometry/index.ts';
import {
  area,
  boundsOf,
  fillRuns,
  keepComponents,
  largest,
  runsOf,
  withLabels,
  type Mask,
  type Pixels,
  type Stages,
} from '../../image/index.ts';
import type { Models } from '../../models/index.ts';

/** One garment of a dressed person. */
export type WornPiece = {
  place: 'top' | 'bottom' | 'dress';
  mask: Mask;
  /** What each pixel of the whole photo shows. */
  labels: Mask;
  /** Whether the photo's edge cuts off the end by which the piece is known: a top's neck, a bottom's legs. */
  isCropped: boolean;
  mayBe(type: GarmentType): boolean;
};

/** Of all the clothes in view: less is a glimpse of the next garment, or the parser's mistake. */
const LEAST_SHARE = 0.14;
const LEAST_FRAGMENT = 0.04;
/** Of a piece's width: this much of it along the photo's edge means that it goes on beyond. */
const CROPPED_SHARE = 0.5;
/** In square half widths of the head. */
const LEAST_FACE = 0.5;
const EDGE_ROWS = 2;
/** A torso's length, as a share of the height of a photo that shows part of a person. */
const CLOSE_UP_UNIT = 0.4;

const isA = (category: Category) => (type: GarmentType) => CATEGORY_OF_TYPE[type] === category;

/** The pose network needs a face, which shops often crop away; the parser alone does not. */
async function labelsWithoutPose(models: Models, photo: Pixels): Promise<Mask> {
  const { chances } = await classChances(models, photo, {
    left: 0,
    top: 0,
    width: photo.width,
    height: photo.height,
  });
  return sharpenLabels(chances, photo, CLOSE_UP_UNIT * photo.height);
}

/** In a close-up of hips the pose network makes a head up, and the cloth around it would be taken for a head scarf. */
function showsFace(figure: Figure): boolean {
  const { head } = figure;
  const face = pointsNear(labelsOf(figure), [Label.skin], midpoint(head.crown, head.chin), head.halfWidth);
  return face.length > LEAST_FACE * head.halfWidth ** 2;
}

function runsOffAt(mask: Mask, row: number): boolean {
  const along = area({ ...mask, data: mask.data.subarray(row * mask.width, (row + 1) * mask.width) });
  return along > CROPPED_SHARE * (boundsOf(mask)?.width ?? Infinity);
}

/** Nothing worn above the waist starts halfway down the legwear, so what the parser finds there is a stripe or a print. */
function withLegTrims(labels: Mask): Mask {
  const legs = boundsOf(largest(withLabels(labels, Label.legwear)));
  if (!legs) return labels;
  const middle = (legs.top + legs.height / 2) * labels.width;
  const above = withLabels(labels, Label.top, Label.outer, Label.dress, Label.scarf);
  const trims = keepComponents(above, ({ runs }) => runs[0] > middle);
  return fillRuns({ ...labels, data: labels.data.slice() }, runsOf(trims), Label.legwear);
}

function piecesOf(parsed: Mask): WornPiece[] {
  const labels = withLegTrims(parsed);
  const sizeOf = (...wanted: number[]) => area(withLabels(labels, ...wanted));
  const [top, outer, dress, skirt, legwear] = [
    Label.top,
    Label.outer,
    Label.dress,
    Label.skirt,
    Label.legwear,
  ].map((label) => sizeOf(label));
  const least = LEAST_SHARE * (top + outer + dress + skirt + legwear);
  const piece = (place: WornPiece['place'], mayBe: WornPiece['mayBe'], ...wanted: number[]): WornPiece[] => {
    const size = sizeOf(...wanted);
    if (size <= least) return [];
    const mask = keepComponents(
      withLabels(labels, ...wanted),
      (fragment) => fragment.size > LEAST_FRAGMENT * size,
    );
    return [
      {
        place,
        mask,
        labels,
        mayBe,
        isCropped: runsOffAt(mask, place === 'bottom' ? mask.height - 1 - EDGE_ROWS : EDGE_ROWS),
      },
    ];
  };
  // What shows between a jacket's fronts stays with the jacket: there is too little of it to wear alone.
  const above = [Label.top, Label.outer, Label.scarf];
  const isDressed = dress > outer + top;
  // Without its top in view, what the parser takes for a dress is a skirt or shorts.
  if (isDressed && runsOffAt(withLabels(labels, Label.dress, Label.top), EDGE_ROWS))
    return piece('bottom', isA('bottoms'), Label.dress, Label.skirt, Label.legwear);
  if (isDressed) return piece('dress', isA('dresses'), Label.dress, Label.belt, ...above);
  const isSkirt = (type: GarmentType) => type === 'skirt';
  const isTrousers = (type: GarmentType) => isA('bottoms')(type) && !isSkirt(type);
  const isUpper = (type: GarmentType) => isA('tops')(type) || isA('outerwear')(type);
  return [
    ...piece('top', isUpper, Label.dress, ...above),
    ...(skirt > legwear / 2
      ? piece('bottom', isSkirt, Label.skirt)
      : piece('bottom', isTrousers, Label.legwear, Label.skirt, Label.belt)),
  ];
}

export async function findOutfit(
  models: Models,
  photo: Pixels,
  isSurelyWorn: boolean,
  stages: Stages,
): Promise<WornPiece[]> {
  const figure = await findFigure(models, photo, stages);
  if (!isSurelyWorn)
    return figure && showsPerson(labelsOf(figure), figure.unit) ? piecesOf(labelsOf(figure)) : [];
  return piecesOf(figure && showsFace(figure) ? labelsOf(figure) : await labelsWithoutPose(models, photo));
}
