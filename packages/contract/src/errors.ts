import { z } from 'zod';

export const STATUS_OF_ERROR = {
  invalid: 400,
  unauthenticated: 401,
  second_step: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  unsupported_type: 415,
  key_reused: 422,
  throttled: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof STATUS_OF_ERROR;

export const ErrorBody = z.object({
  code: z.enum(Object.keys(STATUS_OF_ERROR) as ErrorCode[]),
  message: z.string(),
  fields: z
    .record(z.string(), z.string())
    .optional()
    .describe('A message for each wrong field, by its dotted path.'),
});
export type ErrorBody = z.infer<typeof ErrorBody>;

export const NO_ACCESS = 'Not available in this community';
