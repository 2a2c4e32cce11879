import { z } from 'zod';

/** A place in an S3 bucket, and the keys to it. */
export interface Bucket {
  /** None for Amazon's own. */
  endpoint?: string;
  region: string;
  name: string;
  /** What every key begins with: nothing, or a folder with its slash. */
  prefix: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export const STORAGE_SETTINGS = {
  S3_BUCKET: z
    .string()
    .regex(/^[\w.-]+$/, "must be the bucket's name alone")
    .optional(),
  S3_ENDPOINT: z
    .url({ protocol: /^https?$/, error: 'must be an address such as https://s3.example.org' })
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_PREFIX: z
    .string()
    .regex(/^[\w-]+(\/[\w-]+)*\/?$/, 'must be a folder such as rollbook/files')
    .transform((folder) => folder.replace(/\/?$/, '/'))
    .default(''),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
};

/** Where uploads are kept, unless that is the data folder. */
export function bucketIn(settings: z.output<z.ZodObject<typeof STORAGE_SETTINGS>>): Bucket | undefined {
  const { S3_BUCKET: name, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  if (!name || !accessKeyId || !secretAccessKey) return undefined;
  const { S3_ENDPOINT: endpoint, S3_REGION: region, S3_PREFIX: prefix } = settings;
  return { endpoint, region, name, prefix, accessKeyId, secretAccessKey };
}
