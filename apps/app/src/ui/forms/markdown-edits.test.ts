import { expect, test } from 'vitest';
import { emphasize, insert, link, markLines } from './markdown-edits';

const bold = emphasize('**', 'bold');
const italic = emphasize('*', 'italic');

// The selection is shown between « and ».
test.each([
  ['a «word »here', bold, 'a **«word»** here'],
  ['a **«word»** here', bold, 'a «word» here'],
  ['a **«word»** here', italic, 'a ***«word»*** here'],
  ['a ***«word»*** here', italic, 'a **«word»** here'],
  ['a «»', bold, 'a **«bold»**'],
  ['«- one\n\ntwo»', bold, '«- **one**\n\n**two**»'],
  ['top\no«ne\ntwo\n»end', markLines('- '), 'top\n«- one\n- two»\nend'],
  ['«- one\n- two»', markLines('- '), '«one\ntwo»'],
  ['- Age«»nda\nnext', markLines('## '), '## Agenda«»\nnext'],
  ['«»\nnext', markLines('## '), '## «»\nnext'],
  ['see «this»', link, 'see [this](«https://»)'],
  ['«https://example.org»', link, '[«link text»](https://example.org)'],
  ['Dear «you»,', insert('{name}'), 'Dear {name}«»,'],
])('%j', (before, edit, after) => {
  const { text, start, end } = edit({
    text: before.replace(/[«»]/g, ''),
    start: before.indexOf('«'),
    end: before.indexOf('»') - 1,
  });
  expect(`${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`).toBe(after);
});
