import type { Block, ListItem, RichText, Span } from '@rollbook/contract/rich-text';
import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';

const SAFE_LINK = /^(https?:\/\/|mailto:)\S+$/i;
const MAX_NESTING = 8;

/** Past any nesting that a person would write, the rest stays text instead of overflowing the stack. */
class ShallowLexer extends Lexer {
  #depth = 0;

  #nested<Found>(source: string, lex: () => Found) {
    if (this.#depth >= MAX_NESTING) return [{ type: 'text', raw: source, text: source }] as Found;
    this.#depth++;
    const found = lex();
    this.#depth--;
    return found;
  }

  override blockTokens(source: string, tokens: Token[] = [], clipped?: boolean) {
    const found = this.#nested(source, () => super.blockTokens(source, tokens, clipped));
    if (found !== tokens) tokens.push(...found);
    return tokens as ReturnType<Lexer['lex']>;
  }

  override inlineTokens(source: string, tokens?: Token[]) {
    return this.#nested(source, () => super.inlineTokens(source, tokens));
  }
}

/** Headings, bold, italic, lists, links and quotes. Anything else, HTML included, stays as it was typed. */
export const toRichText = (markdown: string): RichText =>
  blocksOf(new ShallowLexer({ gfm: true }).lex(markdown));

const blocksOf = (tokens: Token[]) =>
  (tokens as MarkedToken[]).flatMap((token): Block[] => {
    switch (token.type) {
      case 'space':
        return [];
      case 'heading':
        return [{ kind: token.depth <= 2 ? 'heading' : 'subheading', spans: spansOf(token.tokens) }];
      case 'paragraph':
      case 'text':
        return [{ kind: 'paragraph', spans: spansOf(token.tokens ?? [token]) }];
      case 'blockquote':
        return blocksOf(token.tokens).map((block) =>
          block.kind === 'list' ? block : { ...block, kind: 'quote' },
        );
      case 'list':
        return [{ kind: 'list', items: itemsOf(token) }];
      default:
        return [{ kind: 'paragraph', spans: [{ text: token.raw.trimEnd() }] }];
    }
  });

const itemsOf = ({ items, ordered, start }: Tokens.List) =>
  items.flatMap((item, index): ListItem[] => {
    const blocks = blocksOf(item.tokens);
    const lines = blocks.flatMap((block) => (block.kind === 'list' ? [] : [block.spans]));
    const below = blocks.flatMap((block) => (block.kind === 'list' ? block.items : []));
    return [
      {
        number: ordered ? Number(start) + index : null,
        depth: 0,
        spans: lines.flatMap((spans, line) => (line === 0 ? spans : [{ text: '\n' }, ...spans])),
      },
      ...below.map((inner) => ({ ...inner, depth: inner.depth + 1 })),
    ];
  });

const spansOf = (tokens: Token[], style: Omit<Span, 'text'> = {}) =>
  (tokens as MarkedToken[]).flatMap((token): Span[] => {
    if (token.type === 'strong') return spansOf(token.tokens, { ...style, bold: true });
    if (token.type === 'em') return spansOf(token.tokens, { ...style, italic: true });
    if (token.type === 'link' && SAFE_LINK.test(token.href))
      return spansOf(token.tokens, { ...style, href: token.href });
    if (token.type === 'br') return [{ ...style, text: '\n' }];
    return [{ ...style, text: token.type === 'escape' ? token.text : token.raw }];
  });
