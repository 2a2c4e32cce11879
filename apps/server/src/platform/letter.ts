import { DEFAULT_BRAND_COLOR } from '@rollbook/contract/communities';
import type { RichText } from '@rollbook/contract/rich-text';
import escapeHtml from 'escape-html';
import type { Message } from './adapters';
import { richTextToHtml, richTextToPlain } from './rich-text/render';

interface Link {
  label: string;
  url: string;
}

interface Letter {
  to: string;
  /** A community; left out, the letter is from Rollbook. */
  from?: { name: string; brandColor: string; logoUrl?: string | undefined };
  subject: string;
  paragraphs?: string[];
  /** Follows the paragraphs. */
  content?: RichText;
  link?: Link | undefined;
  /** Also becomes the mail program's own Unsubscribe button. */
  unsubscribe?: Link | undefined;
}

const oneLine = (text: string) => text.replace(/\s+/g, ' ');

const linkHtml = (link: Link | undefined, around: string, style: string) =>
  link
    ? `<p style="${around}"><a href="${escapeHtml(link.url)}" style="${style}">${escapeHtml(link.label)}</a></p>`
    : '';

/** An e-mail with a text part and an HTML part that say the same. */
export function letter({
  to,
  from = { name: 'Rollbook', brandColor: DEFAULT_BRAND_COLOR },
  subject,
  paragraphs = [],
  content = [],
  link,
  unsubscribe,
}: Letter): Message {
  const body: RichText = [
    ...paragraphs.map((text) => ({ kind: 'paragraph' as const, spans: [{ text }] })),
    ...content,
  ];
  const links = [link, unsubscribe].flatMap((one) => (one ? `${one.label}: ${one.url}` : []));
  const logo = from.logoUrl
    ? `<img alt="" src="${escapeHtml(from.logoUrl)}" height="40" style="vertical-align:middle;margin-right:12px">`
    : '';
  return {
    to,
    senderName: oneLine(from.name),
    subject: oneLine(subject),
    text: [richTextToPlain(body), ...links].join('\n\n'),
    html: `<div style="font:16px/1.5 system-ui,sans-serif;color:#14202b;max-width:560px;margin:auto;padding:24px;border-top:6px solid ${escapeHtml(from.brandColor)}">
<p style="font-size:14px;font-weight:600;margin:0">${logo}${escapeHtml(from.name)}</p>
<h1 dir="auto" style="font-size:24px;line-height:1.25">${escapeHtml(subject)}</h1>
${richTextToHtml(body)}
${linkHtml(link, 'margin:24px 0', 'display:inline-block;background:#14202b;color:#fff;padding:12px 20px;border-radius:4px;text-decoration:none')}
${linkHtml(unsubscribe, 'margin:32px 0 0;padding-top:12px;border-top:1px solid #d9dfe5;font-size:13px', 'color:#52606d')}</div>`,
    ...(unsubscribe && {
      headers: {
        'List-Unsubscribe': `<${unsubscribe.url}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      },
    }),
  };
}
