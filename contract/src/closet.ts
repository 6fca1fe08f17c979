export * from './wardrobe/collage.ts';
export * from './wardrobe/items.ts';
export * from './wardrobe/names.ts';
export * from './wardrobe/outfits.ts';
export * from './wardrobe/prices.ts';
export * from './wardrobe/search.ts';
export * from './wardrobe/styles.ts';
