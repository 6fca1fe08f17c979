type Size = { width: number; height: number };

/** A photo may lose this share of its width, which is background, to show the figure larger. */
const MOST_SIDE_CROP = 0.2;

/** The largest frame within `room` that a photo fills without losing head or feet. */
export function frameWithin(room: Size, aspect: number): Size {
  const height = Math.min(room.height, room.width / (aspect * (1 - MOST_SIDE_CROP)));
  return { width: Math.round(Math.min(room.width, height * aspect)), height: Math.round(height) };
}
