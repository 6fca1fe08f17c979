import { execFile, execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chown, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { endProcess } from './processes.ts';
import { temporaryFolder } from './storage.ts';

const { TEST_POSTGRES_BIN = '', TEST_SEAWEEDFS_BIN = '' } = process.env;

/** Whether tests can start a PostgreSQL and an S3 server of their own, from the folders that hold the programs. */
export const canStartServices = Boolean(TEST_POSTGRES_BIN && TEST_SEAWEEDFS_BIN);

const LOOPBACK = '127.0.0.1';
const run = promisify(execFile);

async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, LOOPBACK));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

// PostgreSQL refuses to run as root.
function postgresUser() {
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
}

async function createPostgres(folder: string) {
  const user = postgresUser();
  if (user) await chown(folder, user.uid, user.gid);
  const tool = (name: string, ...args: string[]) =>
    run(join(TEST_POSTGRES_BIN, name), ['-D', 'data', ...args], { ...user, cwd: folder });

  await tool('initdb', '--auth=trust', '--username=test', '--encoding=UTF8', '--no-sync');
  const [port] = await freePorts(1);
  return {
    url: `postgres://test@${LOOPBACK}:${port}/postgres`,
    start: () => tool('pg_ctl', '-l', 'log', '-o', `-h ${LOOPBACK} -p ${port} -k ${folder}`, 'start'),
    crash: () => tool('pg_ctl', '-m', 'immediate', 'stop'),
  };
}

async function createStore(folder: string) {
  const parts = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = await freePorts(parts.length);
  const url = `http://${LOOPBACK}:${ports[0]}`;
  const args = [
    ...[
      'server',
      '-s3',
      `-ip=${LOOPBACK}`,
      `-dir=${folder}`,
      '-master.telemetry=false',
      '-s3.port.iceberg=0',
    ],
    // Every bucket takes volumes of its own.
    ...['-volume.max=2000', '-master.volumeSizeLimitMB=64'],
    ...parts.map((part, index) => `-${part}=${ports[index]}`),
  ];
  const env = { AWS_ACCESS_KEY_ID: 'test', AWS_SECRET_ACCESS_KEY: 'test' };
  let child: ChildProcess;

  return {
    url,
    async start() {
      child = spawn(join(TEST_SEAWEEDFS_BIN, 'weed'), args, { env, cwd: folder, stdio: 'ignore' });
      while (!(await fetch(url).catch(() => false))) {
        if (child.exitCode !== null) throw new Error('SeaweedFS did not start');
        await sleep(200);
      }
    },
    crash: () => endProcess(child, 'SIGKILL'),
  };
}

/** Real servers on loopback, in folders of their own. `environment` is what `createStorage` takes. */
export async function startServices() {
  const folders = [await temporaryFolder(), await temporaryFolder()];
  const [postgres, store] = await Promise.all([createPostgres(folders[0]), createStore(folders[1])]);
  await Promise.all([postgres.start(), store.start()]);
  return {
    postgres,
    store,
    environment: { TEST_DATABASE_URL: postgres.url, TEST_S3_ENDPOINT: store.url },
    async stop() {
      await Promise.allSettled([postgres.crash(), store.crash()]);
      for (const folder of folders) await rm(folder, { recursive: true, force: true });
    },
  };
}
