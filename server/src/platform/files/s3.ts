import { buffer } from 'node:stream/consumers';
import type { Readable } from 'node:stream';
import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import type { Config } from '../config.ts';
import type { FileStore } from './types.ts';

export function openS3Store(config: Config, Bucket: string): FileStore {
  // The SDK is pinned to a release that runs on Node 20, so its notice about later ones does not apply.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  const client = new S3({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    forcePathStyle: config.S3_ENDPOINT !== undefined,
    // Given outright, so that the SDK never goes looking for credentials on the machine or its network.
    credentials: { accessKeyId: config.S3_ACCESS_KEY_ID, secretAccessKey: config.S3_SECRET_ACCESS_KEY },
    // Many S3-compatible stores do not know the SDK's newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 3000, socketTimeout: 10_000 },
  });

  async function* list(folder: string): AsyncIterable<string> {
    for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix: `${folder}/` })) {
      yield* (page.Contents ?? []).flatMap(({ Key }) => Key ?? []);
    }
  }

  return {
    async write(Key, Body) {
      await client.putObject({ Bucket, Key, Body });
    },
    async read(Key) {
      try {
        const { Body } = await client.getObject({ Bucket, Key });
        return await buffer(Body as Readable);
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },
    async removeFolder(folder) {
      for await (const Key of list(folder)) await client.deleteObject({ Bucket, Key });
    },
    list,
  };
}
