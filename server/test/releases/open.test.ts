import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { restoreBackup } from '../../src/backup/restore.ts';
import { PASSWORD } from '../support/client.ts';
import { startServer } from '../support/index.ts';
import { accountOf, allPages } from '../support/inspect.ts';

const releases = readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name));

it.each(releases)('opens the data that release %s wrote', async (release) => {
  const server = await startServer();
  onTestFinished(server.stop);
  await restoreBackup(server.ctx, join(import.meta.dirname, release));
  const ann = server.as(
    (await server.anonymous.post('/auth/login', { email: 'ann@example.com', password: PASSWORD })).body,
  );

  expect(ann.user.displayName).toBe('Ayşe');
  expect(await accountOf(ann)).toMatchObject({ credits: 300, ledgerSum: 300, freeTryOnsLeft: 1 });
  expect((await ann.get('/setcards/ann')).body.stats).toMatchObject({ outfits: 1, brands: 1 });
  expect((await ann.get('/setcards/ann/posts?gallery=tryon')).body.items).toHaveLength(1);
  expect(await allPages(ann, '/rooms')).toMatchObject([{ name: 'Fitting' }]);

  const [link] = await allPages(ann, '/shares');
  expect((await server.anonymous.get(`${link.url}/look.jpg`)).status).toBe(200);
  expect((await ann.post(`/tryons/${link.tryOnId}/fit`, { ease: 1 })).body.status).toBe('done');
});
