import { FOLD_SCALE, type Body, type ColorPatch } from '../../body/types.ts';
import { labelsOf } from '../../body/view.ts';
import type { Cloth } from '../../garment/types.ts';
import { boxAround, linspace, median, padBox, smoothstep, type Box } from '../../geometry/index.ts';
import { blur, lumaOf, maskOf, pick, planeOf, sample, type Plane } from '../../image/index.ts';
import { placesOf } from '../fit/strip.ts';
import type { Part } from '../part.ts';
import { coverage } from './coverage.ts';
import { exposureRow, exposureTable, grainAt, liftTable } from './exposure.ts';
import { FIELDS, Field, rasterise, type Lender } from './raster.ts';
import { sharpen } from './sharpen.ts';
import { Texture } from './texture.ts';
import { Relief } from './relief.ts';

/** In pixels. */
const MESH_EDGE_SIGMA = 0.8;
/** How far a crease shifts the print, in body units for each unit of log brightness. */
const CREASE_SHIFT = 0.021;
/** Lit fibres reflect some of the sky, without which a pure colour would show no shape. It lifts only the weakest channels. */
const GLOSS = { from: -0.4, gain: 0.55, reach: 0.45, red: 0.45, blue: 1.35 };
/** The photo's grain is read on skin, whose pores are part of it, and cloth brings its own weave. */
const CLOTH_GRAIN = 0.55;
/** The 8-bit chroma above which cloth is dimmed, the log brightness that each further level costs, and the pixels read. */
const VIVID = { from: 110, perLevel: 0.0055, samples: 293 };
/** The eye sees less shape in a pure colour: the contrast that it gains for each unit of that dimming. */
const VIVID_CONTRAST = 1.5;
/** The shares that are carried over of the old clothes' creases, and of the broad light on them. */
const BORROWED_GAIN = 0.7;
const FIELD_GAIN = 0.72;

function lenderOf(body: Body, part: Part): Lender {
  const labels = labelsOf(body);
  const { corner, cellSize, cells } = body.lightField;
  return ({ at }) => [
    part.borrowsFrom.includes(pick(labels, at)) ? BORROWED_GAIN : 0,
    FIELD_GAIN * sample(cells, (at.x - corner.x) / cellSize - 0.5, (at.y - corner.y) / cellSize - 0.5),
  ];
}

/** The log brightness of the old clothes' creases at a pixel, as far as it can be trusted. */
function oldCrease({ folds }: Body, x: number, y: number): number {
  const column = x - folds.left;
  const row = y - folds.top;
  if (column < 0 || column >= folds.width || row < 0 || row >= folds.height) return 0;
  const record = (row * folds.width + column) * 2;
  return ((folds.data[record] - 128) / FOLD_SCALE) * (folds.data[record + 1] / 255);
}

/**
 * Pictures for sale show pure colours as bright as a screen can, which leaves no room for light on them. The whole
 * cloth is dimmed alike, or its own shading would be flattened.
 */
function vividDimming({ data }: Cloth): number {
  const dimmings = linspace(0, data.length / 4 - 1, VIVID.samples).map((place) => {
    const [red, green, blue] = data.subarray(4 * Math.floor(place));
    const chroma = Math.max(red, green, blue) - Math.min(red, green, blue);
    // A dimmed yellow turns olive.
    return Math.max(0, chroma - VIVID.from) * (1 - lumaOf(red, green, blue) / 255);
  });
  return VIVID.perLevel * median(dimmings);
}

/** Fades inwards, since there is no cloth past the mesh. */
function meshCoverage(box: Box, fields: Float32Array): Plane {
  const { data } = blur(
    maskOf(box, (index) => fields[index * FIELDS + Field.triangle]),
    MESH_EDGE_SIGMA,
  );
  return planeOf(box, (index) => smoothstep(0.45, 0.95, data[index]));
}

/** Draws one part at the photo's own resolution, lit as the photo is. `dim` is added to its log brightness. */
export function renderPart(body: Body, part: Part, dim = 0): ColorPatch {
  const box = padBox(boxAround(part.trim ?? part.outline ?? placesOf(part.mesh.flat())), 2, body);
  const { fields, footprints } = rasterise(part.mesh, box, lenderOf(body, part));
  const solid = (part.outline ? coverage(box, part.outline) : meshCoverage(box, fields)).data;
  const trim = part.trim ? coverage(box, part.trim).data : solid;
  const gap = part.gap && coverage(box, part.gap).data;
  const relief = new Relief(part, body.light);
  const shiftPerShade = CREASE_SHIFT * body.unit;
  const texture = new Texture(part.cloth);
  const { light } = body;
  const exposure = exposureTable(light);
  const lifts = liftTable(light);
  const vividness = vividDimming(part.cloth);
  const contrast = 1 + VIVID_CONTRAST * vividness;
  const bytes = new Uint8ClampedArray(box.width * box.height * 4);

  const drawRow = (y: number, start: number) => {
    for (let x = box.left, index = start; x < box.left + box.width; x++, index++) {
      if (trim[index] + solid[index] < 0.004) continue;
      const record = index * FIELDS;
      const triangle = fields[record + Field.triangle] | 0;
      if (!triangle) continue;
      const trust = fields[record + Field.borrowed];
      const borrowed = trust > 0 ? trust * oldCrease(body, x, y) : 0;
      relief.read(fields[record + Field.across], fields[record + Field.along]);
      const shift = shiftPerShade * (borrowed + relief.crease);
      const sourceX = fields[record + Field.sourceX] + shift * footprints[triangle * 4 + 2];
      const sourceY = fields[record + Field.sourceY] + shift * footprints[triangle * 4 + 3];
      const color = texture.read(sourceX, sourceY, footprints, triangle);

      const shade = contrast * (relief.shade + borrowed + fields[record + Field.light]) + dim;
      const row = exposureRow(shade - vividness);
      const red = exposure[row + (color & 255)];
      const green = exposure[row + 256 + ((color >> 8) & 255)];
      const blue = exposure[row + 512 + ((color >> 16) & 255)];
      const brightest = Math.max(red, green, blue);
      const gloss = shade > GLOSS.from ? GLOSS.gain * (shade - GLOSS.from) : 0;
      const grain = CLOTH_GRAIN * grainAt(x, y, light);
      bytes[index * 4] =
        red + lifts[brightest] + grain + GLOSS.red * gloss * Math.max(0, GLOSS.reach * brightest - red);
      bytes[index * 4 + 1] =
        green + lifts[256 + brightest] + grain + gloss * Math.max(0, GLOSS.reach * brightest - green);
      bytes[index * 4 + 2] =
        blue +
        lifts[512 + brightest] +
        grain +
        GLOSS.blue * gloss * Math.max(0, GLOSS.reach * brightest - blue);
      const covered =
        solid[index] > 0.998 ? 1 : Math.max(solid[index], trim[index] * smoothstep(25, 230, color >>> 24));
      bytes[index * 4 + 3] = 255 * covered * (gap ? 1 - gap[index] : 1);
    }
  };
  for (let row = 0; row < box.height; row++) drawRow(box.top + row, row * box.width);
  const patch = { ...box, data: new Uint8Array(bytes.buffer) };
  sharpen(patch);
  return patch;
}
