import type { Cloth } from '../../garment/types.ts';

const MOST_TAPS = 7;
const EVEN_BYTES = 0x00ff00ff;

/** Two RGBA pixels, each in one number, mixed by `share` out of 256. Two channels go through each multiplication. */
function mixPacked(from: number, to: number, share: number): number {
  const rest = 256 - share;
  const even = (Math.imul(from & EVEN_BYTES, rest) + Math.imul(to & EVEN_BYTES, share) + 0x800080) >>> 8;
  const odd =
    Math.imul((from >>> 8) & EVEN_BYTES, rest) + Math.imul((to >>> 8) & EVEN_BYTES, share) + 0x800080;
  return (even & EVEN_BYTES) | (odd & ~EVEN_BYTES);
}

const tapsFor = (x: number, y: number): number =>
  x * x + y * y < 2.5 ? 1 : Math.min(MOST_TAPS, (Math.sqrt(x * x + y * y) * 0.7 + 0.9) | 0);

/** Reads a cloth's pixels. A colour is one number: red in its lowest byte, then green, blue and alpha. */
export class Texture {
  private readonly pixels: Int32Array;

  constructor(private readonly cloth: Cloth) {
    this.pixels = new Int32Array(new Uint8Array(cloth.data).buffer);
  }

  /**
   * The average over a photo pixel's footprint on the cloth, so that fine stripes neither shimmer where the
   * cloth is squeezed nor blur where it is not.
   */
  read(x: number, y: number, footprints: Float32Array, triangle: number): number {
    const rightX = footprints[triangle * 4];
    const rightY = footprints[triangle * 4 + 1];
    const downX = footprints[triangle * 4 + 2];
    const downY = footprints[triangle * 4 + 3];
    const columns = tapsFor(rightX, rightY);
    const rows = tapsFor(downX, downY);
    if (columns + rows === 2) return this.tap(x, y);
    let average = 0;
    for (let row = 0, taps = 0; row < rows; row++) {
      const down = (row + 0.5) / rows - 0.5;
      for (let column = 0; column < columns; column++) {
        const right = (column + 0.5) / columns - 0.5;
        const color = this.tap(x + right * rightX + down * downX, y + right * rightY + down * downY);
        average = taps++ ? mixPacked(average, color, (256 / taps) | 0) : color;
      }
    }
    return average;
  }

  /** Bilinear. Outside the cloth its border's colour carries on, but transparent. */
  private tap(frameX: number, frameY: number): number {
    const { width, height, origin } = this.cloth;
    const x = ((frameX - origin.x) * 256) | 0;
    const y = ((frameY - origin.y) * 256) | 0;
    const heldX = Math.max(0, Math.min(x, ((width - 1) << 8) - 1));
    const heldY = Math.max(0, Math.min(y, ((height - 1) << 8) - 1));
    const index = (heldY >> 8) * width + (heldX >> 8);
    const upper = mixPacked(this.pixels[index], this.pixels[index + 1], heldX & 255);
    const lower = mixPacked(this.pixels[index + width], this.pixels[index + width + 1], heldX & 255);
    const color = mixPacked(upper, lower, heldY & 255);
    return heldX === x && heldY === y ? color : color & 0xffffff;
  }
}
