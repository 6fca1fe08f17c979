/** From -1 to 1, and always the same for one index. */
export function noiseAt(index: number): number {
  const stirred = Math.imul(index ^ (index >>> 16), 0x85ebca6b);
  const shaken = Math.imul(stirred ^ (stirred >>> 13), 0xc2b2ae35);
  return (shaken ^ (shaken >>> 16)) / 2 ** 31;
}
