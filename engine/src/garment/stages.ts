import { lerp, type Point, type Size } from '../geometry/index.ts';
import type { Pixels, StagePicture } from '../image/index.ts';
import type { Cloth, Garment, Strip } from './types.ts';

/** A colour that few garments have, so that gaps and fringes stand out. */
const BACKDROP = [150, 200, 170];

const edgesOf = (strips: Strip[] = []): Point[][] => strips.flatMap(({ outer, inner }) => [outer, inner]);
const clothsOf = (strips: Strip[] = []): Cloth[] => strips.map(({ cloth }) => cloth);

function partsOf(garment: Garment): { cloths: Cloth[]; lines: Point[][] } {
  switch (garment.kind) {
    case 'upper': {
      const { torso, neck, sleeves, sides, shoulders } = garment;
      const dots = [...neck.sides, ...shoulders].map((at) => [at]);
      return {
        cloths: [...(neck.back ? [neck.back] : []), torso, ...clothsOf(sleeves)],
        lines: [neck.opening, ...sides, ...edgesOf(sleeves), ...dots],
      };
    }
    case 'trousers':
      return { cloths: clothsOf(garment.legs), lines: edgesOf(garment.legs) };
    case 'skirt':
      return { cloths: [garment.cloth], lines: [...garment.sides, garment.middle] };
    case 'accessory':
      return {
        cloths: [garment.cloth],
        lines: [],
      };
  }
}

function lay({ origin, width, height, data }: Cloth, canvas: Pixels): void {
  for (let y = 0; y < height; y++) {
    for (let x = Math.max(0, -origin.x); x < Math.min(width, canvas.width - origin.x); x++) {
      const [source, target] = [4 * (y * width + x), 3 * ((origin.y + y) * canvas.width + origin.x + x)];
      for (let channel = 0; channel < 3; channel++) {
        canvas.data[target + channel] = lerp(
          canvas.data[target + channel],
          data[source + channel],
          data[source + 3] / 255,
        );
      }
    }
  }
}

/** The garment put together again from its parts, with the lines that dressing follows. */
export function pictureOfParts(garment: Garment, { width, height }: Size): StagePicture {
  const data = Uint8Array.from({ length: width * height * 3 }, (_, index) => BACKDROP[index % 3]);
  const pixels: Pixels = { width, height, channels: 3, data };
  const { cloths, lines } = partsOf(garment);
  for (const cloth of cloths) lay(cloth, pixels);
  return { pixels, lines };
}
