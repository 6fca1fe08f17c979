export { readBrand } from './brand.ts';
export { readCareLabel } from './careLabel.ts';
