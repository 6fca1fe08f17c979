import { extendCloth } from '../garment/cloth/extend.ts';
import type { Cloth } from '../garment/types.ts';
import { boxAround, point, type Pair } from '../geometry/index.ts';
import { blur, grow, interleave, maskOf, toRgb, type Pixels } from '../image/index.ts';
import type { Facet } from './space.ts';

/** The RGBA pictures of a sheet's mirror image and of the sheet itself, a texel for each place on its grid. */
export type Skin = Pair<Pixels>;

/** `gain` multiplies the picture's sRGB values and `shine` adds to them. `shown` is negative where it is cut away. */
export type LitFacet = Facet & { gain: number; shine: number; shown: number };
export type Surface = { facets: LitFacet[][]; picture: Pixels };

type Corner = LitFacet & { column: number; row: number };
type Target = { picture: Pixels; depths: Float32Array };

const MARGIN = 6;
/** In pixels of the photo. */
const EDGE_SIGMA = 0.75;

function drawTriangle({ picture, depths }: Target, texture: Pixels, a: Corner, b: Corner, c: Corner): void {
  const area = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y);
  if (Math.abs(area) < 1e-6 || Math.max(a.shown, b.shown, c.shown) < 0) return;
  const [left, right] = [Math.ceil(Math.min(a.x, b.x, c.x)), Math.max(a.x, b.x, c.x)];
  for (let y = Math.ceil(Math.min(a.y, b.y, c.y)); y <= Math.max(a.y, b.y, c.y); y++) {
    for (let x = left, index = y * picture.width + x; x <= right; x++, index++) {
      const ofB = ((x - a.x) * (c.y - a.y) - (c.x - a.x) * (y - a.y)) / area;
      const ofC = ((b.x - a.x) * (y - a.y) - (x - a.x) * (b.y - a.y)) / area;
      const ofA = 1 - ofB - ofC;
      if (Math.min(ofA, ofB, ofC) < -1e-6 || ofA * a.shown + ofB * b.shown + ofC * c.shown < 0) continue;
      const depth = ofA * a.depth + ofB * b.depth + ofC * c.depth;
      if (depth <= depths[index]) continue;
      depths[index] = depth;
      const column = Math.round(ofA * a.column + ofB * b.column + ofC * c.column);
      const texel = 4 * (Math.round(ofA * a.row + ofB * b.row + ofC * c.row) * texture.width + column);
      const gain = ofA * a.gain + ofB * b.gain + ofC * c.gain;
      const shine = ofA * a.shine + ofB * b.shine + ofC * c.shine;
      for (let channel = 0; channel < 3; channel++)
        picture.data[3 * index + channel] = Math.min(255, texture.data[texel + channel] * gain + shine);
    }
  }
}

/** Draws the surfaces, nearer over farther, at `zoom` times their size. Null when nothing shows. */
export function drawSolid(surfaces: Surface[], zoom: number): Cloth | null {
  const box = boxAround(surfaces.flatMap(({ facets }) => facets.flat()));
  const origin = point(Math.floor(zoom * box.left) - MARGIN, Math.floor(zoom * box.top) - MARGIN);
  const [width, height] = [box.width, box.height].map((side) => Math.ceil(zoom * (side + 1)) + 2 * MARGIN);
  const target: Target = {
    picture: { width, height, channels: 3, data: new Uint8Array(3 * width * height) },
    depths: new Float32Array(width * height).fill(-Infinity),
  };
  for (const { facets, picture } of surfaces) {
    const corners = facets.map((line, row) =>
      line.map((facet, column) => ({
        ...facet,
        x: zoom * facet.x - origin.x,
        y: zoom * facet.y - origin.y,
        column: (column / (line.length - 1)) * (picture.width - 1),
        row: (row / (facets.length - 1)) * (picture.height - 1),
      })),
    );
    corners.slice(1).forEach((upper, row) => {
      const lower = corners[row];
      for (let column = 1; column < upper.length; column++) {
        drawTriangle(target, picture, lower[column - 1], lower[column], upper[column - 1]);
        drawTriangle(target, picture, lower[column], upper[column], upper[column - 1]);
      }
    });
  }
  const drawn = maskOf(target.picture, (index) => target.depths[index] > -Infinity);
  if (!drawn.data.includes(1)) return null;
  extendCloth(target.picture, drawn, grow(drawn, MARGIN));
  const soft = blur(drawn, EDGE_SIGMA * zoom);
  return { ...interleave([...toRgb(target.picture), soft]), origin };
}
