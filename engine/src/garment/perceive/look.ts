import type { Affine, Point } from '../../geometry/index.ts';
import {
  area,
  channelOf,
  decode,
  grow,
  keepComponents,
  largest,
  multiply,
  reduce,
  resize,
  resizePixels,
  type Mask,
  threshold,
  type Pixels,
  type Plane,
} from '../../image/index.ts';
import { normalisedPlanes, type Features } from '../../models/backbone.ts';
import type { Models } from '../../models/index.ts';
import type { Floats } from '../../models/onnx.ts';
import {
  extentOf,
  frameAround,
  placed,
  resized,
  viewOf,
  wholeFrame,
  type Frame,
  type Placed,
} from '../view.ts';
import { planesOf } from './landmarks.ts';
import { probeInputs, recognitionOf, type Recognition } from './recognise.ts';

/** A photo, with the garment's alpha where that is known already. */
export type Source = { photo: Pixels; alpha?: Pixels };

/** One pass of the backbone over a part of the photo. */
export type Look = {
  features: Features;
  recognition: Recognition;
  /** The probability of garment, through the same frame as `features`. */
  silhouette: Placed<Plane>;
  /** The probability of a hanger, on the cloth or beside it; none for a photo that came cut out. */
  hanger?: Placed<Plane>;
  /** Points of the photo that span the garment; none when nothing stands out. */
  extent: Point[];
};

export const BACKBONE_SIZE = { width: 252, height: 252 };
/** The cut-out network answers at half the size of the picture that it is given. */
const DETAIL_SIZE = { width: 504, height: 504 };
const GLANCE_SIZE = { width: 112, height: 112 };
/** Low, since framing a little too much does less harm than cutting something off. */
const GLANCE_LEVEL = 0.4;
const CLOSE_MARGIN = 0.07;
/** A second shoe is kept; a thumbnail or a stray sock is not. */
const SMALLEST_COMPANION = 0.3;
const SOFT_EDGE = 3;

function mainParts(solid: Mask): Mask {
  const smallest = SMALLEST_COMPANION * area(largest(solid));
  return keepComponents(solid, ({ size }) => size >= smallest);
}

/** The probabilities of garment and of hanger. */
async function predictOutlines(models: Models, { tokens }: Features, rgb: Floats): Promise<Plane[]> {
  const network = await models.network('cutout.onnx');
  return planesOf((await network({ tokens, rgb })).garment);
}

async function look(models: Models, { photo, alpha }: Source, frame: Frame): Promise<Look> {
  const detail = await viewOf(photo, resized(frame, DETAIL_SIZE));
  const { map } = resized(detail, BACKBONE_SIZE);
  const shrinking = resizePixels(detail, BACKBONE_SIZE);
  const rgb = normalisedPlanes(detail);
  const features = await models.features(await shrinking);
  const [everything, hanger]: Plane[] = alpha
    ? [reduce(channelOf(await viewOf(alpha, resized(frame, DETAIL_SIZE), 0), 0), 2)]
    : await predictOutlines(models, features, rgb);
  const probes = await models.network('tags.onnx');
  const main = mainParts(threshold(everything));
  return {
    features,
    recognition: recognitionOf(await probes(probeInputs(features))),
    silhouette: placed(multiply(everything, grow(main, SOFT_EDGE)), map),
    hanger: hanger && placed(hanger, map),
    extent: extentOf(main, map),
  };
}

/** What a first, cheap pass makes of the whole photo. */
export type Glance = Pick<Look, 'recognition' | 'extent'>;

/** The survey network's answer for the whole photo. */
export type Glimpse = Record<string, Floats>;

/** Needs only a small copy, so it can run while the photo itself is decoded. */
export async function glimpseOf(models: Models, encoded: Uint8Array): Promise<Glimpse> {
  const [small, network] = await Promise.all([decode(encoded, GLANCE_SIZE), models.network('survey.onnx')]);
  return network(probeInputs(await models.features(small)));
}

/** Something too small or faint for a glance may still show in a full look. */
export async function glanceAt(models: Models, source: Source, glimpse: Glimpse): Promise<Glance> {
  const { photo, alpha } = source;
  const solid = alpha
    ? threshold(channelOf(await resizePixels(alpha, BACKBONE_SIZE), 0))
    : threshold(resize(planesOf(glimpse.garment)[0], GLANCE_SIZE), GLANCE_LEVEL);
  const extent = extentOf(mainParts(solid), wholeFrame(photo, solid).map);
  return extent.length
    ? { recognition: recognitionOf(glimpse), extent }
    : look(models, source, wholeFrame(photo, BACKBONE_SIZE));
}

/** A look at the garment alone, filling the frame, after `straighten` has turned it. */
export const lookClosely = (
  models: Models,
  source: Source,
  extent: Point[],
  straighten: Affine,
): Promise<Look> => look(models, source, frameAround(extent, straighten, CLOSE_MARGIN, BACKBONE_SIZE));
