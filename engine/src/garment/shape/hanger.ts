import { padBox } from '../../geometry/index.ts';
import { crop, grow, intersect, opening, paste } from '../../image/index.ts';
import type { Layout } from './layout.ts';

/** Of the picture's longer side: half the thickness of a hook or a rail. */
const WIRE_RADIUS = 0.014;

/** Drops whatever is thin above row `top`, where shoulders or a waistband end and only a collar or a hood goes on. */
export function withoutHanger(layout: Layout, top: number): Layout {
  const { silhouette, pure } = layout;
  const radius = WIRE_RADIUS * Math.max(silhouette.width, silhouette.height);
  const above = padBox({ left: 0, top: 0, width: silhouette.width, height: Math.floor(top) }, 0, silhouette);
  if (!above.height) return layout;
  const thick = grow(opening(crop(silhouette, padBox(above, 3 * radius, silhouette)), radius), radius / 3);
  const kept = paste(
    { ...silhouette, data: silhouette.data.slice() },
    intersect(crop(thick, above), crop(silhouette, above)),
    above,
  );
  return { ...layout, silhouette: kept, pure: intersect(pure, kept) };
}
