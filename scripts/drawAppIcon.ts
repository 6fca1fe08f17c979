/** Draws the app's icons into app/assets: a hanger with a sparkle. Run with `npx tsx scripts/drawAppIcon.ts`. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const INK = '#1E1E1E';
const ACCENT = '#F4C753';
const PAGE = '#FCFAF7';

const mark = `
  <path d="M434 356a78 78 0 1 1 116 68c-24 14-38 28-38 58v18L210 690c-34 22-20 66 20 66h564c40 0 54-44 20-66L512 500"
    fill="none" stroke="${INK}" stroke-width="50" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="M756 270q16 100 112 116q-96 16-112 116q-16-100-112-116q96-16 112-116z" fill="${PAGE}"/>`;

const draw = (name: string, content: string) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../app/assets/${name}.png`, import.meta.url)));

await draw('icon', `<rect width="1024" height="1024" fill="${ACCENT}"/>${mark}`);
// Android masks all but the middle two thirds.
await draw('adaptiveIcon', `<g transform="translate(184 184) scale(0.64)">${mark}</g>`);
