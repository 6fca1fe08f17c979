// Writes this release's data set beside the earlier ones: `npx tsx server/test/releases/write.ts`.
import { rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { Item, Outfit, Room } from '#contract';
import { garmentPhoto } from '../../../fixtures/garments.ts';
import { personPhoto } from '../../../fixtures/person.ts';
import packageJson from '../../../package.json' with { type: 'json' };
import { filesPath } from '../../src/backup/layout.ts';
import { writeBackup } from '../../src/backup/write.ts';
import { ORIGINAL } from '../../src/media/files.ts';
import { expectOk } from '../support/client.ts';
import { storedFiles } from '../support/inspect.ts';
import { startServer } from '../support/server.ts';
import { addBodyPhoto, tryOnToEnd } from '../support/tryOns.ts';

const folder = join(import.meta.dirname, packageJson.version);
const server = await startServer();

const ann = await server.signUp({ handle: 'ann', displayName: 'Ayşe' });
await addBodyPhoto(ann, await personPhoto({ height: 640 }));
const analysis = expectOk(
  await ann.post('/items/analyse', { url: await ann.upload(await garmentPhoto('t_shirt')) }),
);
const item = expectOk(await ann.post<Item>('/items', { ...(analysis as object), brand: 'Acme' }));
const outfit = expectOk(await ann.post<Outfit>('/outfits', { name: 'Monday', itemIds: [item.id] }));
const tryOn = await tryOnToEnd(ann, { garmentSource: 'outfit', garmentRef: outfit.id });
expectOk(await ann.post(`/tryons/${tryOn.id}/share`));
expectOk(await ann.post('/posts', { gallery: 'tryon', refId: tryOn.id }));
const room = expectOk(await ann.post<Room>('/rooms', { name: 'Fitting' }));
await server.signUp({ handle: 'bob', inviteCode: room.inviteCode });

await rm(folder, { recursive: true, force: true });
console.log(await writeBackup(server.ctx, folder));
// Everything else is made again from the originals, as it is after a change of the engine.
for (const key of await storedFiles(server.ctx)) {
  if (basename(key) !== ORIGINAL) await rm(join(filesPath(folder), key));
}
await server.stop();
