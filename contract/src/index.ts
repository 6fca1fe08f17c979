export * from './fit.ts';
export * from './garments.ts';
export * from './languages.ts';
export * from './refusals.ts';
