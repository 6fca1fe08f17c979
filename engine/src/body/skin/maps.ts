import { bothSides, type Pair, type Size } from '../../geometry/index.ts';
import type { Plane } from '../../image/index.ts';
import { readWeights } from '../../models/onnx.ts';

/** How real skin is shaded over the chart of one part of the body.  */
export type SkinMap = {
  /** Log brightness in even light, averaged over many people. */
  form: Plane;
  /** What light from the right adds to it. */
  sideLight: Plane;
  /** Log of red over green. */
  blush: Plane;
  /** The finer shading of one person, which the average has lost. */
  detail: Plane;
};

export const SKIN_MAP_SIZES = {
  arm: { width: 40, height: 192 },
  leg: { width: 48, height: 256 },
  trunk: { width: 160, height: 256 },
} satisfies Record<string, Size>;
export type SkinPart = keyof typeof SKIN_MAP_SIZES;
export type SkinMaps = { arm: Pair<SkinMap>; leg: Pair<SkinMap>; trunk: Omit<SkinMap, 'detail'> };

/** `skin.bin` holds the arms, the legs and the trunk, each as these layers of signed bytes of `1 / SKIN_MAP_STEPS`. */
export const TRUNK_LAYERS = ['form', 'sideLight', 'blush'] as const;
export const LIMB_LAYERS = [...TRUNK_LAYERS, 'detail'] as const;
export const SKIN_MAP_STEPS = 100;

let loaded: Promise<SkinMaps> | undefined;

export const loadSkinMaps = (): Promise<SkinMaps> => (loaded ??= readWeights('skin.bin').then(unpack));

function unpack(file: Buffer): SkinMaps {
  let offset = 0;
  const nextPlane = (size: Size): Plane => {
    const data = Float32Array.from(
      { length: size.width * size.height },
      () => file.readInt8(offset++) / SKIN_MAP_STEPS,
    );
    return { ...size, data };
  };
  const nextMap = <Layer extends string>(part: SkinPart, layers: readonly Layer[]) =>
    Object.fromEntries(layers.map((layer) => [layer, nextPlane(SKIN_MAP_SIZES[part])])) as Record<
      Layer,
      Plane
    >;
  return {
    arm: bothSides(() => nextMap('arm', LIMB_LAYERS)),
    leg: bothSides(() => nextMap('leg', LIMB_LAYERS)),
    trunk: nextMap('trunk', TRUNK_LAYERS),
  };
}
