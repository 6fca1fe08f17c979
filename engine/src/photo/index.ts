export { normalisePhoto } from './normalise.ts';
export { EDITED_PICTURE_XMP } from './xmp.ts';
export { thumbhashOf } from './thumbhash.ts';
