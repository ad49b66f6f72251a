import { S3, type S3ClientConfig } from '@aws-sdk/client-s3';
import type { FileStore } from './file-store';

const S3_TIMEOUT_MS = 20_000;

type S3Options = Pick<S3ClientConfig, 'endpoint' | 'region' | 'credentials'>;

/** Without `endpoint`, the bucket is on Amazon S3. */
export function createS3FileStore(bucket: string, options: S3Options): FileStore {
  const s3 = new S3({
    ...options,
    // Most compatible servers have no host name per bucket, and some reject the SDK's optional checksums.
    forcePathStyle: options.endpoint !== undefined,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: S3_TIMEOUT_MS, socketTimeout: S3_TIMEOUT_MS },
  });

  return {
    async writeFile(key, content) {
      await s3.putObject({ Bucket: bucket, Key: key, Body: content });
    },
    async readFile(key) {
      const { Body: body } = await s3.getObject({ Bucket: bucket, Key: key });
      if (!body) throw new Error(`S3 returned no body for key=${key}`);
      return body.transformToByteArray();
    },
    async deleteFile(key) {
      await s3.deleteObject({ Bucket: bucket, Key: key });
    },
  };
}
