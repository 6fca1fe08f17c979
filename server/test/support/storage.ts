import { createHash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import packageJson from '../../../package.json' with { type: 'json' };
import { MIGRATIONS } from '../../src/platform/database/migrations.ts';

export const usesPostgres = Boolean(process.env.TEST_DATABASE_URL);

export const temporaryFolder = () => mkdtemp(join(tmpdir(), 'tryon-test-'));

/** Creating an embedded database takes seconds and copying one does not, so tests share a migrated one. */
async function embeddedTemplate(): Promise<string> {
  const inputs = [packageJson.dependencies['@electric-sql/pglite'], readMigrationFiles(MIGRATIONS)];
  const template = join(
    tmpdir(),
    `tryon-template-${createHash('sha1').update(JSON.stringify(inputs)).digest('hex')}`,
  );
  if (existsSync(template)) return template;

  const { openEmbedded } = await import('../../src/platform/database/embedded.ts');
  const draft = await temporaryFolder();
  await (await openEmbedded(draft)).close();
  // Another test file may have got there first.
  await rename(draft, template).catch(() => rm(draft, { recursive: true }));
  return template;
}

async function runOnPostgres(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function createBucket(services: NodeJS.ProcessEnv, Bucket: string): Promise<NodeJS.ProcessEnv> {
  const { TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY_ID, TEST_S3_SECRET_ACCESS_KEY } = services;
  const { S3 } = await import('@aws-sdk/client-s3');
  const credentials = {
    accessKeyId: TEST_S3_ACCESS_KEY_ID ?? 'test',
    secretAccessKey: TEST_S3_SECRET_ACCESS_KEY ?? 'test',
  };
  await new S3({
    endpoint: TEST_S3_ENDPOINT,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials,
  }).createBucket({ Bucket });
  return {
    S3_BUCKET: Bucket,
    S3_ENDPOINT: TEST_S3_ENDPOINT,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
}

export type Storage = { environment: NodeJS.ProcessEnv; remove(): Promise<void> };

/** Empty storage: embedded, or on the PostgreSQL and S3 servers that TEST_DATABASE_URL and TEST_S3_* name. */
export async function createStorage(services = process.env): Promise<Storage> {
  const { TEST_DATABASE_URL, TEST_S3_ENDPOINT } = services;
  const name = `test${randomBytes(8).toString('hex')}`;
  const DATA_DIR = await temporaryFolder();
  const environment: NodeJS.ProcessEnv = { DATA_DIR };

  if (TEST_DATABASE_URL) {
    await runOnPostgres(TEST_DATABASE_URL, `create database ${name}`);
    environment.DATABASE_URL = Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href;
  } else {
    await cp(await embeddedTemplate(), DATA_DIR, { recursive: true });
  }
  if (TEST_S3_ENDPOINT) Object.assign(environment, await createBucket(services, name));

  async function remove() {
    await rm(DATA_DIR, { recursive: true, force: true });
    if (TEST_DATABASE_URL) await runOnPostgres(TEST_DATABASE_URL, `drop database ${name} with (force)`);
  }
  return { environment, remove };
}
