import { z } from 'zod';
import { prose } from './schemas';

/** What an author types: a subset of Markdown. Readers get it as `RichText`. */
export const markdown = (max = 20_000) => prose(max);

const Span = z.object({
  /** May hold line breaks. */
  text: z.string(),
  bold: z.literal(true).optional(),
  italic: z.literal(true).optional(),
  href: z.string().optional().describe('An http, https or mailto address.'),
});
export type Span = z.infer<typeof Span>;

const ListItem = z.object({
  /** Null for a bullet. */
  number: z.number().nullable(),
  depth: z.number(),
  spans: z.array(Span),
});
export type ListItem = z.infer<typeof ListItem>;

const Block = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['paragraph', 'heading', 'subheading', 'quote']), spans: z.array(Span) }),
  z.object({ kind: z.literal('list'), items: z.array(ListItem) }),
]);
export type Block = z.infer<typeof Block>;

/** Formatted text, already parsed, so that no reader ever interprets what someone typed. */
export const RichText = z.array(Block);
export type RichText = z.infer<typeof RichText>;

export const markerOf = ({ number }: ListItem) => (number === null ? '•' : `${number}.`);
