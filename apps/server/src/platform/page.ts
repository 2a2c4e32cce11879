import escapeHtml from 'escape-html';

interface Page {
  from: { name: string; brandColor: string; logoUrl?: string | undefined };
  title: string;
  paragraphs?: string[];
  /** Pairs of a label and a figure. The last stands out, as a total does. */
  rows?: [string, string][];
  /** Posts to the page's own address. */
  button?: string | undefined;
  links?: { label: string; url: string }[];
  note?: string;
}

const STYLE = `:root{color-scheme:light dark;--ink:#14202b;--muted:#52606d;--paper:#fff;--ground:#f3f5f7;--rule:#d9dfe5}
@media(prefers-color-scheme:dark){:root{--ink:#e8edf2;--muted:#a3b0bd;--paper:#18212b;--ground:#0f161d;--rule:#303c49}}
body{margin:0;padding:16px;background:var(--ground);color:var(--ink);font:16px/1.5 system-ui,sans-serif;overflow-wrap:anywhere}
main{max-width:432px;margin:6vh auto;padding:24px;background:var(--paper);border:1px solid var(--rule);border-radius:8px}
header{display:flex;gap:12px;align-items:center;font-weight:600}img{width:40px;height:40px;object-fit:contain}
h1{font-size:24px;line-height:1.25;margin:24px 0 8px}a{color:inherit;display:inline-block;padding:10px 0;margin-right:24px}
table{width:100%;border-collapse:collapse;margin:16px 0;font-variant-numeric:tabular-nums}
th,td{padding:8px 0;border-top:1px solid var(--rule);font-weight:inherit;text-align:start;vertical-align:top}
td{text-align:end;white-space:nowrap;padding-left:16px}tr:last-child{font-size:20px;font-weight:600}
button{width:100%;min-height:48px;margin:8px 0;border:0;border-radius:4px;background:var(--ink);color:var(--paper);font:inherit;font-weight:600;cursor:pointer}
small{display:block;color:var(--muted);font-size:14px}`;

/** A page that needs no script and no sign-in. All that it is given is shown as text. */
export function page({ from, title, paragraphs = [], rows = [], button, links = [], note }: Page) {
  const cells = rows.map(
    ([label, figure]) => `<tr><th scope="row">${escapeHtml(label)}</th><td>${escapeHtml(figure)}</td></tr>`,
  );
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1"><link rel="icon" href="/icon.svg">
<title>${escapeHtml(`${title} · ${from.name}`)}</title><style>${STYLE}</style></head>
<body><main style="border-top:6px solid ${escapeHtml(from.brandColor)}">
<header>${from.logoUrl ? `<img alt="" src="${escapeHtml(from.logoUrl)}">` : ''}${escapeHtml(from.name)}</header>
<h1>${escapeHtml(title)}</h1>
${paragraphs.map((paragraph) => `<p style="white-space:pre-line">${escapeHtml(paragraph)}</p>`).join('')}
${cells.length > 0 ? `<table>${cells.join('')}</table>` : ''}
${button ? `<form method="post"><button>${escapeHtml(button)}</button></form>` : ''}
${note ? `<small>${escapeHtml(note)}</small>` : ''}
${links.map(({ label, url }) => `<a href="${escapeHtml(url)}">${escapeHtml(label)}</a>`).join('')}
</main></body></html>`;
}
