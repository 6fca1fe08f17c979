import { CATEGORY_OF_TYPE, type GarmentType } from '#contract';
import { transform } from '../../geometry/index.ts';
import { pointsIn } from '../../image/index.ts';
import type { Bearing } from '../perceive/accessory.ts';
import { liftHat } from '../solid/hat.ts';
import { liftShoe } from '../solid/shoe.ts';
import { swatchOf } from '../solid/skin.ts';
import type { Accessory, Cloth } from '../types.ts';
import { shapeBag } from './bag.ts';
import { glassesFront } from './glasses.ts';
import type { Layout } from './layout.ts';

/** In pixels: an outline is measured on a lattice this coarse. */
const LATTICE = 6;

/** `bearing` is known for shoes and hats. Those that cannot be lifted onto a form get no slot. */
export async function shapeAccessory(
  layout: Layout,
  cloth: Cloth,
  type: GarmentType,
  bearing?: Bearing,
): Promise<Accessory> {
  const common = { kind: 'accessory', type, cloth } as const;
  if (type === 'glasses') return { ...common, slot: type, front: glassesFront(layout) };
  if (type === 'bag') return { ...common, slot: type, bag: shapeBag(layout) };
  if (!bearing) return { ...common, slot: type === 'belt' ? type : 'other' };
  const { picture, silhouette, pure } = layout;
  const marks = Object.entries(bearing.marks).map(([name, found]) => [
    name,
    found.map((at) => transform(picture.map, at)),
  ]);
  const evidence = [
    { ...bearing, marks: Object.fromEntries(marks) as Bearing['marks'] },
    pointsIn(silhouette).filter(({ x, y }) => x % LATTICE === 0 && y % LATTICE === 0),
    swatchOf(picture, pure),
  ] as const;
  if (CATEGORY_OF_TYPE[type] === 'shoes') {
    const shoe = await liftShoe(type, ...evidence);
    return shoe ? { ...common, slot: 'shoes', shoe } : { ...common, slot: 'other' };
  }
  const hat = await liftHat(...evidence);
  return hat ? { ...common, slot: 'hat', hat } : { ...common, slot: 'other' };
}
