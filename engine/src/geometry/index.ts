export * from './affine.ts';
export * from './box.ts';
export * from './point.ts';
export * from './polyline.ts';
export * from './scalar.ts';
export * from './series.ts';
export * from './spline.ts';
