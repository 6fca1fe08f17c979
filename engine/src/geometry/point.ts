/** In pixels, with y pointing down and pixel centres at whole numbers. */
export type Point = { x: number; y: number };

/** 0 is the left of the picture and 1 its right. */
export type Side = 0 | 1;
export type Pair<Value> = [Value, Value];
export const SIDES = [0, 1] as const;
/** The direction along x that leads outwards on each side. */
export const SIDE_SIGN = [-1, 1] as const;
export const bothSides = <Value>(make: (side: Side) => Value): Pair<Value> => [make(0), make(1)];

export const point = (x: number, y: number): Point => ({ x, y });
export const add = (a: Point, b: Point): Point => point(a.x + b.x, a.y + b.y);
export const subtract = (a: Point, b: Point): Point => point(a.x - b.x, a.y - b.y);
export const scale = (a: Point, factor: number): Point => point(a.x * factor, a.y * factor);
export const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;
export const cross = (a: Point, b: Point): number => a.x * b.y - a.y * b.x;
export const magnitude = (a: Point): number => Math.sqrt(dot(a, a));
export const distance = (a: Point, b: Point): number => magnitude(subtract(a, b));
export const unit = (a: Point): Point => scale(a, 1 / (magnitude(a) + 1e-9));
export const direction = (from: Point, to: Point): Point => unit(subtract(to, from));

/** A quarter turn that takes down to right, and right to up. */
export const perpendicular = (a: Point): Point => point(a.y, -a.x);

export const move = (from: Point, heading: Point, amount: number): Point =>
  point(from.x + heading.x * amount, from.y + heading.y * amount);

export const mix = (a: Point, b: Point, share: number): Point => move(a, subtract(b, a), share);
export const midpoint = (a: Point, b: Point): Point => mix(a, b, 0.5);
export const centroid = (points: readonly Point[]): Point => scale(points.reduce(add), 1 / points.length);
