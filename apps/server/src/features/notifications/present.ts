import { kindOf } from './kinds';

interface Worded {
  type: string;
  title: string;
  body: string;
  burst: string | null;
  count: number;
}

/** A burst reads "5 new comments". A chat's title stays the other person's name. */
export function presentNotification<Row extends Worded>(row: Row): Row {
  if (row.count === 1 || !row.burst) return row;
  return { ...row, [kindOf(row.type) === 'chat' ? 'body' : 'title']: `${row.count} ${row.burst}` };
}

/** On one line, and no longer than `most` characters. */
export function excerptOf(text: string, most: number) {
  const line = text.replace(/\s+/g, ' ').trim();
  if (line.length <= most) return line;
  // Three full stops, since the single character would double the price of an SMS.
  return `${line.slice(0, most - 3).replace(/ \S{0,20}$|[\ud800-\udbff]$/, '')}...`;
}
