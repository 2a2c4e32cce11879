import * as saxes from 'saxes';
import { Thread, type Answerer } from '../thread';

const PIECES_AHEAD = 16;

type Attributes = Record<string, string | undefined>;

/** It hears of no element that only wraps text. Names come without their prefix. */
export interface Listener {
  open?: (name: string, attributes: Attributes) => void;
  /** For a cell or a shared string, `text` is that of its `t` and `v` elements. */
  close?: (name: string, text: string) => void;
}

/** Turns each piece into a JSON list of names, each followed by its attributes as it opens or by its text as it closes. */
const tokenizer: Answerer<typeof saxes, string, string> = ({ SaxesParser }) => {
  const parser = new SaxesParser({ position: false, xmlns: false });
  const tokens: (string | Attributes)[] = [];
  let [text, isValue, isPhonetic] = ['', false, false];
  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    if (name === 'c' || name === 'si') text = '';
    isPhonetic ||= name === 'rPh';
    isValue = !isPhonetic && (name === 't' || name === 'v');
    if (!isValue && name !== 'is') tokens.push(name, tag.attributes);
  });
  for (const event of ['text', 'cdata'] as const) parser.on(event, (piece) => (text += isValue ? piece : ''));
  parser.on('closetag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    if (!isValue && name !== 'is') tokens.push(name, name === 'c' || name === 'si' ? text : '');
    [isValue, isPhonetic] = [false, isPhonetic && name !== 'rPh'];
  });
  return (piece) => {
    parser.write(piece);
    return JSON.stringify(tokens.splice(0));
  };
};

function tell({ open, close }: Listener, json: string) {
  const tokens = JSON.parse(json) as (string | Attributes)[];
  for (let at = 0; at < tokens.length; at += 2) {
    const [name, detail = ''] = [tokens[at] as string, tokens[at + 1]];
    if (typeof detail === 'string') close?.(name, detail);
    else open?.(name, detail);
  }
}

/** Reads a part of a workbook, pausing after each piece. A long one is parsed on a thread while its rows are worked on. */
export async function* readXml(pieces: AsyncIterable<string>, listener: Listener, { isLong = false }) {
  if (!isLong) {
    const tokenize = tokenizer(saxes, '');
    for await (const piece of pieces) yield tell(listener, tokenize(piece));
    return;
  }
  const thread = new Thread('saxes', tokenizer, { remembers: true });
  const coming: Promise<string>[] = [];
  try {
    for await (const piece of pieces) {
      const tokens = thread.ask(piece);
      // A failure is thrown when its turn comes.
      tokens.catch(() => undefined);
      coming.push(tokens);
      for (const due of coming.splice(0, coming.length - PIECES_AHEAD)) yield tell(listener, await due);
    }
    for (const due of coming) yield tell(listener, await due);
  } finally {
    await thread.end();
  }
}
