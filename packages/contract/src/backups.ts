import { z } from 'zod';
import { Slug } from './communities';
import { operations } from './operation';

export const BackupPlace = z.enum(['folder', 'bucket']);
export type BackupPlace = z.infer<typeof BackupPlace>;

export const BackupReason = z.enum(['nightly', 'asked', 'upgrade']);
export type BackupReason = z.infer<typeof BackupReason>;

const NUMBER_RULE = 'Enter a whole number from 1 to 999,999,999.';
const NextNumber = z.int(NUMBER_RULE).min(1, NUMBER_RULE).max(999_999_999, NUMBER_RULE);

export const backups = operations('backups', {
  status: {
    method: 'GET',
    path: '/server/backups',
    summary: 'The backups that are kept, what is wrong with them, and a restore that waits to be confirmed',
    output: z.object({
      lastAt: z.string().nullable(),
      nextAt: z.string().nullable(),
      isRunning: z.boolean(),
      failure: z.string().nullable().describe('Why the last try failed.'),
      copies: z.array(
        z.object({
          name: z.string(),
          place: BackupPlace,
          reason: BackupReason,
          takenAt: z.string(),
          sizeBytes: z.number().describe('Without the files, which copies share.'),
          isEncrypted: z.boolean(),
        }),
      ),
      warnings: z.array(z.object({ text: z.string(), isGrave: z.boolean() })),
      restore: z
        .object({
          takenAt: z.string(),
          communities: z.array(
            z.object({
              slug: z.string(),
              name: z.string(),
              nextBill: z.number(),
              nextCreditNote: z.number(),
            }),
          ),
        })
        .nullable()
        .describe('Until it is confirmed, the server sends nothing and bills nothing.'),
      can: z.object({ backUp: z.boolean() }),
    }),
  },
  take: { method: 'POST', path: '/server/backups', summary: 'Start a backup, unless one is under way' },
  confirmRestore: {
    method: 'POST',
    path: '/server/restore/confirm',
    summary: 'Let a restored server send and bill again, with the next numbers of every community',
    input: z.object({
      communities: z
        .array(z.object({ slug: Slug, nextBill: NextNumber, nextCreditNote: NextNumber.optional() }))
        .max(10_000),
    }),
  },
});
