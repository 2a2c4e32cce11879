import { markerOf, type Block, type ListItem, type RichText, type Span } from '@rollbook/contract/rich-text';
import escapeHtml from 'escape-html';

// Mail programs drop style sheets, so each element carries its own style.
const ELEMENTS = {
  paragraph: ['p', 'margin:16px 0'],
  heading: ['h2', 'font-size:20px;line-height:1.3;margin:24px 0 8px'],
  subheading: ['h3', 'font-size:16px;margin:24px 0 8px'],
  quote: ['blockquote', 'margin:16px 0;padding-left:16px;border-left:3px solid #c5ccd3;color:#4b5865'],
} as const;

function spanHtml({ text, bold, italic, href }: Span) {
  let html = escapeHtml(text).replaceAll('\n', '<br>');
  if (bold) html = `<strong>${html}</strong>`;
  if (italic) html = `<em>${html}</em>`;
  return href ? `<a href="${escapeHtml(href)}">${html}</a>` : html;
}

function itemHtml({ number, depth, spans }: ListItem) {
  const style = `margin-left:${depth * 24}px;list-style-type:${number === null ? 'disc' : 'decimal'}`;
  return `<li${number === null ? '' : ` value="${number}"`} style="${style}">${spans.map(spanHtml).join('')}</li>`;
}

function blockHtml(block: Block) {
  if (block.kind === 'list') {
    const tag = block.items[0]?.number === null ? 'ul' : 'ol';
    return `<${tag} dir="auto">${block.items.map(itemHtml).join('')}</${tag}>`;
  }
  const [tag, style] = ELEMENTS[block.kind];
  return `<${tag} dir="auto" style="${style}">${block.spans.map(spanHtml).join('')}</${tag}>`;
}

export const richTextToHtml = (text: RichText) => text.map(blockHtml).join('\n');

/** A link's address follows its words, unless they are the address. */
const spansText = (spans: Span[], withAddresses: boolean) =>
  spans
    .map(({ text, href }, index) =>
      withAddresses && href && href !== spans[index + 1]?.href && !href.endsWith(text)
        ? `${text} (${href})`
        : text,
    )
    .join('');

/** For the text part of a mail. An excerpt leaves the links' addresses out. */
export const richTextToPlain = (text: RichText, { withAddresses = true } = {}) =>
  text
    .map((block) =>
      block.kind === 'list'
        ? block.items
            .map(
              (item) => `${'  '.repeat(item.depth)}${markerOf(item)} ${spansText(item.spans, withAddresses)}`,
            )
            .join('\n')
        : spansText(block.spans, withAddresses),
    )
    .join('\n\n');
