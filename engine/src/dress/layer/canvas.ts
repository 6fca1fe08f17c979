import type { Body, ColorPatch } from '../../body/types.ts';
import { clamp, overlap, type Box } from '../../geometry/index.ts';
import { boundsOf, crop, threshold, type Mask, type Pixels, type Plane } from '../../image/index.ts';
import { allOf, under, withPhotoPixels, type Stencil } from './patch.ts';
import { shadowOf } from './shadow.ts';

export type LayerOptions = {
  /** Limits where the layer shows. */
  only?: Stencil;
  /** One of `SHADOW`: it falls on the body and clothes below. */
  shadow?: number;
  /** Limits where that shadow falls. */
  shadowOnly?: Stencil;
};

/** Less coverage than this changes no byte. */
const FAINTEST = 0.002;
/** Skin reddens in shadow, and pale skin more than its colour tells; an even darkening would look like dirt. */
const SHADOW_WARMTH = { gain: 2.5, most: 0.26, ofLight: 1.3 };
/** Green counts nearly as much against redness as blue does, or green cloth would get brown shadows. */
const GREEN_SHARE = 0.9;
/** Light bounces into any shadow, so one nears this share and never reaches it. */
const DEEPEST_SHADOW = 0.78;
/** White cloth fills this share of its own shadows. */
const BOUNCE = 0.55;

/** The photo, being painted over layer by layer from the back. */
export class Canvas {
  readonly pixels: Pixels;
  /** How far each pixel shows the person, and not the scene far behind them, which takes no shadows. */
  private readonly figure: Uint8Array;

  constructor(private readonly body: Body) {
    this.pixels = { width: body.width, height: body.height, channels: 3, data: new Uint8Array(body.pixels) };
    const { labels, plate, width } = body;
    const figure = (this.figure = new Uint8Array(labels.length));
    for (let y = plate.top; y < plate.top + plate.height; y++) {
      for (let pixel = y * width + plate.left, end = pixel + plate.width; pixel < end; pixel++)
        if (labels[pixel]) figure[pixel] = 255;
    }
  }

  /** Lays the scene over what is taken off. */
  erase(scene: ColorPatch, only?: Stencil, within: Box = scene): void {
    const box = overlap(within, scene);
    this.blend(box, allOf(under(scene), only)(box), scene, 4, 0);
  }

  /** Where the picture shows the person by now. */
  figureIn(box: Box): Mask {
    const { width, height } = this.body;
    return threshold(crop({ width, height, data: this.figure }, box), 127);
  }

  paint(patch: ColorPatch, options: LayerOptions = {}): void {
    this.draw(patch, under(patch), options, patch, 4);
  }

  /** Takes a share of the light from each pixel of `box`. */
  darken(box: Box, shares: Plane): void {
    shares.data.forEach((share, index) => {
      const row = box.top + Math.floor(index / box.width);
      if (share > FAINTEST) this.dim(row * this.pixels.width + box.left + (index % box.width), share);
    });
  }

  /** Takes the share `depth` of the light wherever the stencil shows. */
  darkenIn(box: Box, stencil: Stencil, depth: number): void {
    this.darken(box, { ...box, data: stencil(box).data.map((share) => depth * share) });
  }

  /** Brings a cut-out of the photo to the front. Where it is opaque, the pixels are exactly the photo's. */
  restore(cutOut: ColorPatch, options: LayerOptions = {}): void {
    this.paint(withPhotoPixels(this.body, cutOut), options);
  }

  restoreIn(box: Box, stencil: Stencil, options: LayerOptions = {}): void {
    const { width, height, pixels } = this.body;
    this.draw(box, stencil, options, { left: 0, top: 0, width, height, data: pixels }, 3);
  }

  private draw(box: Box, shape: Stencil, options: LayerOptions, source: ColorPatch, channels: 3 | 4): void {
    const whole = allOf(shape, options.only)(box);
    // Often little of a layer is left, such as the wrist of an arm in a long sleeve.
    const bounds = boundsOf(whole, FAINTEST);
    if (!bounds) return;
    const shown = { ...bounds, left: box.left + bounds.left, top: box.top + bounds.top };
    const alpha = crop(whole, bounds);
    if (options.shadow) this.castShadow(shown, alpha, options.shadow, options.shadowOnly);
    this.blend(shown, alpha, source, channels, 255);
  }

  private castShadow(box: Box, alpha: Plane, shadow: number, shadowOnly?: Stencil): void {
    const { around, darkness } = shadowOf(this.body, box, alpha);
    const allowed = shadowOnly?.(around).data;
    const { data, width } = this.pixels;
    for (let y = 0, index = 0; y < around.height; y++) {
      for (
        let x = 0, pixel = (around.top + y) * width + around.left;
        x < around.width;
        x++, index++, pixel++
      ) {
        const depth = darkness.data[index];
        if (depth < 0.004 || !this.figure[pixel]) continue;
        const taken = (shadow * depth * (allowed ? allowed[index] : 1) * this.figure[pixel]) / 255;
        const whiteness = Math.min(data[3 * pixel], data[3 * pixel + 2]) / 255;
        const lost = taken / Math.sqrt(1 + (taken / DEEPEST_SHADOW) ** 2);
        this.dim(pixel, lost * (1 - BOUNCE * whiteness * whiteness));
      }
    }
  }

  private dim(pixel: number, lost: number): void {
    const [{ data }, byte] = [this.pixels, pixel * 3];
    const most = (SHADOW_WARMTH.most * this.figure[pixel]) / 255;
    const redness = 1 - Math.max(data[byte + 2], GREEN_SHARE * data[byte + 1]) / (data[byte] + 1);
    const warmth =
      Math.min(1, SHADOW_WARMTH.ofLight * (1 - lost)) * clamp(SHADOW_WARMTH.gain * redness, 0, most);
    data[byte] = data[byte] * (1 - lost * (1 - 0.6 * warmth)) + 0.5;
    data[byte + 1] = data[byte + 1] * (1 - lost * (1 + 0.1 * warmth)) + 0.5;
    data[byte + 2] = data[byte + 2] * (1 - lost * (1 + 0.4 * warmth)) + 0.5;
  }

  private blend(
    box: Box,
    { data: shares }: Plane,
    source: ColorPatch,
    channels: 3 | 4,
    figure: number,
  ): void {
    const { data, width } = this.pixels;
    const [colors, figures] = [source.data, this.figure];
    for (let y = box.top, index = 0; y < box.top + box.height; y++) {
      let from = ((y - source.top) * source.width + box.left - source.left) * channels;
      for (
        let pixel = y * width + box.left, end = pixel + box.width;
        pixel < end;
        pixel++, from += channels
      ) {
        const share = (shares[index++] * 256 + 0.5) | 0;
        if (share <= 0) continue;
        const byte = pixel * 3;
        data[byte] += ((colors[from] - data[byte]) * share + 128) >> 8;
        data[byte + 1] += ((colors[from + 1] - data[byte + 1]) * share + 128) >> 8;
        data[byte + 2] += ((colors[from + 2] - data[byte + 2]) * share + 128) >> 8;
        figures[pixel] += ((figure - figures[pixel]) * share + 128) >> 8;
      }
    }
  }
}
