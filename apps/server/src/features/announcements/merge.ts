import { NAME_MARK } from '@rollbook/contract/announcements';
import type { RichText, Span } from '@rollbook/contract/rich-text';
import { sql } from 'kysely';
import { excerptOf } from '#features/notifications';
import { richTextToPlain } from '#platform';

const EXCERPT_LENGTH = 160;

interface Words {
  title: string;
  content: RichText;
}

/** People type `{Name}` and `{{ name }}` too. */
export const withPlainMarks = (text: string) => text.replace(/\{\{? ?name ?\}\}?/gi, NAME_MARK);

const openingOf = (content: RichText) =>
  excerptOf(richTextToPlain(content, { withAddresses: false }), EXCERPT_LENGTH);

/** The name goes into text that is already parsed, so nothing in it can become formatting or a link. */
export function mergeName({ title, content }: Words, name: string) {
  const merge = (text: string) => text.replaceAll(NAME_MARK, () => name);
  const inSpans = <Holder extends { spans: Span[] }>(holder: Holder) => ({
    ...holder,
    spans: holder.spans.map((span) => ({ ...span, text: merge(span.text) })),
  });
  return {
    title: merge(title),
    excerpt: merge(openingOf(content)),
    content: content.map((block) =>
      block.kind === 'list' ? { ...block, items: block.items.map(inSpans) } : inSpans(block),
    ),
  };
}

/** The same title and excerpt, as expressions on `memberships`. */
export function mergeEachName({ title, content }: Words) {
  const merge = (text: string) => sql<string>`replace(${text}, ${NAME_MARK}, ${sql.ref('memberships.name')})`;
  return { title: merge(title), body: merge(openingOf(content)) };
}
