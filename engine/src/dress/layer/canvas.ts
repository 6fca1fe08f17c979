import type { Body, ColorPatch, MaskPatch } from '../../body/types.ts';
import { padBox, type Box } from '../../geometry/index.ts';
import { blur, type Pixels, type Plane } from '../../image/index.ts';
import { allOf, under, type Stencil } from './patch.ts';

export type LayerOptions = {
  /** Limits where the layer shows. */
  only?: Stencil;
  /** From 0 to 1: how dark a shadow it casts on the body and clothes below it. */
  shadow?: number;
  /** Limits where that shadow falls. */
  shadowOnly?: Stencil;
};

/** In body units: a wide shadow that falls away from the light, and a tight one where cloth touches. */
const SOFT_SHADOW = { sigma: 0.02, drop: 0.016, share: 0.42 };
const CONTACT_SHADOW = { sigma: 0.004, drop: 0.004, share: 0.3 };

/** The photo, being painted over layer by layer from the back. */
export class Canvas {
  readonly pixels: Pixels;
  /** How far each pixel shows the person, and not the scene far behind them, which takes no shadows. */
  private readonly figure: Uint8Array;

  constructor(private readonly body: Body) {
    this.pixels = { width: body.width, height: body.height, channels: 3, data: new Uint8Array(body.pixels) };
    this.figure = new Uint8Array(body.labels.length);
    for (let index = 0; index < this.figure.length; index++) if (body.labels[index]) this.figure[index] = 255;
  }

  /** Lays the scene over what is taken off. */
  erase(scene: ColorPatch, only?: Stencil): void {
    const alpha = (only ? allOf(under(scene), only) : under(scene))(scene);
    this.blend(scene, alpha, scene, 4, 0);
  }

  paint(patch: ColorPatch, options: LayerOptions = {}): void {
    this.blend(patch, this.cast(patch, under(patch), options), patch, 4, 255);
  }

  /** Brings the photo's own pixels to the front. */
  restore(mask: MaskPatch, options: LayerOptions = {}): void {
    this.restoreIn(mask, under(mask), options);
  }

  restoreIn(box: Box, stencil: Stencil, options: LayerOptions = {}): void {
    const { width, height, pixels } = this.body;
    this.blend(
      box,
      this.cast(box, stencil, options),
      { left: 0, top: 0, width, height, data: pixels },
      3,
      255,
    );
  }

  /** Casts a layer's shadow and returns its coverage of `box`. */
  private cast(box: Box, shape: Stencil, { only, shadow, shadowOnly }: LayerOptions): Plane {
    const alpha = (only ? allOf(shape, only) : shape)(box);
    if (!shadow || !box.width || !box.height) return alpha;
    const { unit, light } = this.body;
    const around = padBox(box, (2.5 * SOFT_SHADOW.sigma + SOFT_SHADOW.drop) * unit, this.body);
    const darkness = ({ sigma, drop }: typeof SOFT_SHADOW) => {
      const [right, down] = [Math.round(-2 * light.side * drop * unit), Math.round(drop * unit)];
      return blur(placed(alpha, box.left + right, box.top + down, around), sigma * unit).data;
    };
    const [soft, contact] = [darkness(SOFT_SHADOW), darkness(CONTACT_SHADOW)];
    const allowed = shadowOnly?.(around).data;
    const { data, width } = this.pixels;
    for (let y = 0, index = 0; y < around.height; y++) {
      for (
        let x = 0, pixel = (around.top + y) * width + around.left;
        x < around.width;
        x++, index++, pixel++
      ) {
        const depth = SOFT_SHADOW.share * soft[index] + CONTACT_SHADOW.share * contact[index];
        if (depth < 0.004 || !this.figure[pixel]) continue;
        const kept = 1 - (shadow * depth * (allowed ? allowed[index] : 1) * this.figure[pixel]) / 255;
        for (let byte = pixel * 3; byte < pixel * 3 + 3; byte++) data[byte] = data[byte] * kept + 0.5;
      }
    }
    return alpha;
  }

  private blend(box: Box, alpha: Plane, source: ColorPatch, channels: 3 | 4, figure: number): void {
    const { data, width } = this.pixels;
    for (let y = box.top, index = 0; y < box.top + box.height; y++) {
      let from = ((y - source.top) * source.width + box.left - source.left) * channels;
      for (let x = 0, pixel = y * width + box.left; x < box.width; x++, index++, pixel++, from += channels) {
        const share = alpha.data[index];
        if (share < 0.002) continue;
        for (let channel = 0; channel < 3; channel++) {
          data[pixel * 3 + channel] +=
            (source.data[from + channel] - data[pixel * 3 + channel]) * share + 0.5;
        }
        this.figure[pixel] += (figure - this.figure[pixel]) * share + 0.5;
      }
    }
  }
}

/** `plane` with its corner at (`left`, `top`) of the photo, as seen through `box`. */
function placed(plane: Plane, left: number, top: number, box: Box): Plane {
  const data = new Float32Array(box.width * box.height);
  const [from, to] = [Math.max(left, box.left), Math.min(left + plane.width, box.left + box.width)];
  for (
    let y = Math.max(top, box.top);
    to > from && y < Math.min(top + plane.height, box.top + box.height);
    y++
  ) {
    const row = (y - top) * plane.width - left;
    data.set(plane.data.subarray(row + from, row + to), (y - box.top) * box.width + from - box.left);
  }
  return { width: box.width, height: box.height, data };
}
