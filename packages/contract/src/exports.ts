import { z } from 'zod';

export const ExportFormat = z.enum(['csv', 'xlsx']);
export type ExportFormat = z.infer<typeof ExportFormat>;

/** Declares the export of the staff table that is listed at `path` with this filter. */
export const exportOf = <const Path extends string, Shape extends z.ZodRawShape>(path: Path, filter: Shape) =>
  ({
    method: 'GET',
    path: `${path}/export`,
    summary: 'All that this list shows with a filter, as CSV or .xlsx. The export is logged',
    input: z.object({ ...filter, format: ExportFormat.default('csv') }),
    transfer: 'download',
  }) as const;
