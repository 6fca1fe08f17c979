import type { Light } from '../../body/types.ts';
import { SIDES, SIDE_SIGN, point, similarity, smoothstep } from '../../geometry/index.ts';
import { drawSolid, type LitFacet, type Skin } from '../../solid/draw.ts';
import { viewSheet, type Facet, type Projection, type Sheet } from '../../solid/space.ts';
import type { Part } from '../part.ts';
import { sticker } from './sticker.ts';

/** Something that goes round a part of the body, which is painted between its two halves. */
export type Worn = { draw: () => { behind: Part | null; before: Part | null } };

export type Finish = {
  /** In 8-bit levels: the highlight of leather. */
  gloss: number;
  /** Positive where the surface is in front of the body. */
  isBefore: (facet: Facet, sheet: number) => number;
  /** Multiplies the light on a sheet, by the share of the way up it. */
  occlusion?: (sheet: number, up: number) => number;
};

const SUPERSAMPLING = 2;
/** Gains on sRGB values. The photo's picture brings some shading of its own. */
const LIGHT = { ambient: 0.7, direct: 0.38, inside: 0.42 };

function lit(facet: Facet, { side }: Light, gloss: number): Pick<LitFacet, 'gain' | 'shine'> {
  const [right, down, near] = facet.normal;
  const facing = 2 * side * right - 0.62 * down + 0.75 * near;
  const outside = smoothstep(-0.25, 0, near);
  return {
    gain: LIGHT.inside + outside * (LIGHT.ambient - LIGHT.inside + LIGHT.direct * facing),
    shine: outside * gloss * smoothstep(0.75, 1.05, facing) ** 2,
  };
}

/** Draws a solid as the camera sees it. It then takes the photo's exposure and grain as cloth does. */
export function wear(
  light: Light,
  sheets: Sheet[],
  skins: Skin[],
  project: Projection,
  { gloss, isBefore, occlusion }: Finish,
): Worn {
  const draw = (shown: Finish['isBefore']) => {
    const surfaces = sheets.flatMap((sheet, index) =>
      SIDES.map((side) => ({
        picture: skins[index][side],
        facets: viewSheet(sheet, SIDE_SIGN[side], project).map((line, row) =>
          line.map((facet) => {
            const { gain, shine } = lit(facet, light, gloss);
            const open = occlusion?.(index, row / (sheet.length - 1)) ?? 1;
            return { ...facet, gain: gain * open, shine, shown: shown(facet, index) };
          }),
        ),
      })),
    );
    const cloth = drawSolid(surfaces, SUPERSAMPLING);
    return cloth && sticker(cloth, similarity(point(0, 0), point(0, 0), 1 / SUPERSAMPLING));
  };
  return { draw: () => ({ behind: draw(() => 1), before: draw(isBefore) }) };
}
