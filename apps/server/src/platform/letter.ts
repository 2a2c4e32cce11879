import { DEFAULT_BRAND_COLOR } from '@rollbook/contract/communities';
import escapeHtml from 'escape-html';
import type { Message } from './adapters';

interface Letter {
  to: string;
  /** A community; left out, the letter is from Rollbook. */
  from?: { name: string; brandColor: string };
  subject: string;
  paragraphs: string[];
  link?: { label: string; url: string };
}

/** An e-mail with a text part and an HTML part that say the same. */
export function letter({
  to,
  from = { name: 'Rollbook', brandColor: DEFAULT_BRAND_COLOR },
  subject,
  paragraphs,
  link,
}: Letter): Message {
  const button = link
    ? `<p style="margin:24px 0"><a href="${escapeHtml(link.url)}" style="background:#14202b;color:#fff;padding:12px 20px;border-radius:4px;text-decoration:none">${escapeHtml(link.label)}</a></p>`
    : '';
  return {
    to,
    senderName: from.name,
    subject,
    text: [...paragraphs, ...(link ? [`${link.label}: ${link.url}`] : [])].join('\n\n'),
    html: `<div style="font:16px/1.5 system-ui,sans-serif;color:#14202b;max-width:560px;margin:auto;padding:24px;border-top:6px solid ${escapeHtml(from.brandColor)}">
<p style="font-size:14px;font-weight:600;margin:0">${escapeHtml(from.name)}</p>
<h1 style="font-size:24px;line-height:1.25">${escapeHtml(subject)}</h1>
${paragraphs.map((paragraph) => `<p style="white-space:pre-line">${escapeHtml(paragraph)}</p>`).join('\n')}
${button}</div>`,
  };
}
