/** Text with the part of it that is selected. */
export interface Editing {
  text: string;
  start: number;
  end: number;
}

export type Edit = (editing: Editing) => Editing;

/** Puts `before`, `selected` and `after` in place of a stretch of the text, and selects the middle one. */
function splice({ text, start, end }: Editing, before: string, selected: string, after = ''): Editing {
  const from = start + before.length;
  return {
    text: text.slice(0, start) + before + selected + after + text.slice(end),
    start: from,
    end: from + selected.length,
  };
}

/** Markdown ignores emphasis that begins or ends with a space, and a double click often selects one. */
function trimmed({ text, start, end }: Editing): Editing {
  const selected = text.slice(start, end);
  const from = end - selected.trimStart().length;
  return { text, start: from, end: from + selected.trim().length };
}

export const insert =
  (words: string): Edit =>
  (editing) =>
    splice(editing, words, '');

const LINE_MARK = /^(#{1,6} |[-*>] |\d+\. )?/;

export const emphasize =
  (mark: '**' | '*', sample: string): Edit =>
  (editing) => {
    const { text, start, end } = trimmed(editing);
    const selected = text.slice(start, end);
    const stars = [3, 2, 1].find((count) => {
      const run = '*'.repeat(count);
      return text.endsWith(run, start) && text.startsWith(run, end);
    });
    if (stars === 3 || stars === mark.length)
      return splice({ text, start: start - mark.length, end: end + mark.length }, '', selected);
    if (!selected.includes('\n')) return splice({ text, start, end }, mark, selected || sample, mark);

    const lines = selected.split('\n').map((line) => {
      const words = line.replace(LINE_MARK, '').trim();
      return words ? line.replace(words, () => mark + words + mark) : line;
    });
    return splice({ text, start, end }, '', lines.join('\n'));
  };

export const markLines =
  (mark: string): Edit =>
  ({ text, start, end }) => {
    const from = text.slice(0, start).lastIndexOf('\n') + 1;
    const to = `${text}\n`.indexOf('\n', Math.max(start, end - 1));
    const lines = text.slice(from, to).split('\n');
    const isMarked = lines.every((line) => line.startsWith(mark));
    const changed = lines.map((line) => line.replace(LINE_MARK, isMarked ? '' : mark)).join('\n');
    const whole = { text, start: from, end: to };
    return start === end ? splice(whole, changed, '') : splice(whole, '', changed);
  };

/** Leaves selected whichever of the words and the address is still to be typed. */
export const link: Edit = (editing) => {
  const stretch = trimmed(editing);
  const selected = stretch.text.slice(stretch.start, stretch.end);
  return /^https?:\/\//.test(selected)
    ? splice(stretch, '[', 'link text', `](${selected})`)
    : splice(stretch, `[${selected || 'link text'}](`, 'https://', ')');
};
