import { mean, type Size } from '../../geometry/index.ts';
import {
  distanceTo,
  indexesIn,
  newMask,
  newPlane,
  resize,
  threshold,
  type Mask,
  type Plane,
} from '../../image/index.ts';
import { TOKEN_CHANNELS } from '../../models/backbone.ts';
import type { Floats } from '../../models/onnx.ts';

/** The backbone's last block tells things from each other best. */
const CHANNELS = TOKEN_CHANNELS / 4;
/** In tokens: the scene's examples lie this far from all that may be the person, and their things no further than this. */
const CLEAR_OF_PERSON = 1.5;
const FARTHEST = 4;
const MOST_EXAMPLES = 90;
const NEIGHBOURS = 3;
/** In cosines: how much more like the person than like the scene a token has to be. */
const LEAD = 0.2;

/** Unit vectors, without what all tokens have in common. */
function directionsOf({ data }: Floats): Float32Array[] {
  const vectors = Array.from({ length: data.length / TOKEN_CHANNELS }, (_, token) =>
    data.slice((token + 1) * TOKEN_CHANNELS - CHANNELS, (token + 1) * TOKEN_CHANNELS),
  );
  const common = new Float32Array(CHANNELS);
  for (const vector of vectors)
    for (let channel = 0; channel < CHANNELS; channel++) common[channel] += vector[channel] / vectors.length;
  for (const vector of vectors) {
    for (let channel = 0; channel < CHANNELS; channel++) vector[channel] -= common[channel];
    const length = Math.sqrt(product(vector, vector));
    for (let channel = 0; channel < CHANNELS; channel++) vector[channel] /= length;
  }
  return vectors;
}

function product(a: Float32Array, b: Float32Array): number {
  // Two sums at once, so that neither waits for the other.
  let even = 0;
  let odd = 0;
  for (let channel = 0; channel < CHANNELS; channel += 2) {
    even += a[channel] * b[channel];
    odd += a[channel + 1] * b[channel + 1];
  }
  return even + odd;
}

/** The share of each token's square that the mask covers. */
function sharesOf(mask: Mask, grid: Size): Plane {
  const shares = newPlane(grid);
  const [across, down] = [grid.width / mask.width, grid.height / mask.height];
  for (const index of indexesIn(mask)) {
    const [column, row] = [(index % mask.width) * across, Math.floor(index / mask.width) * down];
    shares.data[Math.floor(row) * grid.width + Math.floor(column)] += across * down;
  }
  return shares;
}

/**
 * What looks more like the `person` than like the scene of this very photo. It needs no training, so it takes in
 * clothes and things that the parser has never met, and a rim about a token wide. The masks cover the tokens' box.
 */
export function likeWearer(tokens: Floats, person: Mask, suspect: Mask): Mask {
  const grid = { width: tokens.dims[2], height: tokens.dims[1] };
  const vectors = directionsOf(tokens);
  const onPerson = threshold(sharesOf(person, grid), 0.7);
  const toSuspect = distanceTo(threshold(sharesOf(suspect, grid), 0.3));
  const [own, scene] = [onPerson, threshold(toSuspect, CLEAR_OF_PERSON)].map((mask) => {
    const all = [...indexesIn(mask)];
    return all.filter((_, rank) => rank % Math.ceil(all.length / MOST_EXAMPLES) === 0);
  });
  if (Math.min(own.length, scene.length) <= NEIGHBOURS) return newMask(person);
  const likeness = (token: number, examples: number[]) =>
    mean(
      Float32Array.from(examples, (other) => (other === token ? -1 : product(vectors[token], vectors[other])))
        .sort()
        .subarray(-NEIGHBOURS),
    );
  const leads = newPlane(grid);
  leads.data.forEach((_, token) => {
    if (onPerson.data[token]) leads.data[token] = 3 * LEAD;
    else if (toSuspect.data[token] <= FARTHEST)
      leads.data[token] = likeness(token, own) - likeness(token, scene);
  });
  return threshold(resize(leads, person), LEAD);
}
