import { FieldKind, hasOptions } from '@rollbook/contract/fields';
import { TARGET_NAMES, type ImportSettings, type Target } from '@rollbook/contract/imports';
import type { MemberField } from '@rollbook/contract/member-fields';
import type { Named } from '@rollbook/contract/schemas';
import { fold, invalid, newId } from '#platform';
import { DateColumn, readDate, readRoughDate } from './dates';
import { keyOf, sensesOf } from './words';

export const KIND_WORDS: Record<FieldKind, string> = {
  text: 'text',
  longText: 'long text',
  number: 'number',
  date: 'date',
  choice: 'choice',
  choices: 'several choices',
  yesNo: 'yes/no',
};

/** An export heads a field's column so, which lets another community make the field anew. */
export const headerOfField = ({ label, kind }: MemberField) => `${label} (${KIND_WORDS[kind]} field)`;

function fieldInHeader(header: string) {
  const [, label = header, words] = /^(.*) \(([^()]*) field\)$/i.exec(header) ?? [];
  return { label, kind: FieldKind.options.find((kind) => KIND_WORDS[kind] === words?.toLowerCase()) };
}

const MAY_REPEAT: Target[] = ['address', 'notes', 'phone', 'email', 'optedOut', 'optedIn', 'deceased'];
const SAMPLES = 3;
export const MAX_WORDS = 1000;

export function guessTargets(headers: string[], choices: Named[]): Target[] {
  const senses = sensesOf(headers);
  const own = choices.filter(({ id }) => /^(field|credits):/.test(id));
  const named = (label: string) =>
    own.find(({ name }) => keyOf(name) === keyOf(label))?.id as Target | undefined;
  const [creditKind, another] = own.filter(({ id }) => id.startsWith('credits:'));
  const taken = new Set<Target>();

  function guess(header: string, at: number): Target {
    const [{ kind }, sense = 'skip'] = [fieldInHeader(header), senses[at]];
    if (kind) return `new:${kind}`;
    if (sense === 'organization') return named(header) ?? 'new:text';
    if (sense === 'credits')
      return named(header) ?? (creditKind && !another ? (creditKind.id as Target) : 'skip');
    const isOurWord = keyOf(header) === keyOf(TARGET_NAMES[sense]) && !taken.has(sense);
    return isOurWord ? sense : (named(header) ?? named(`${header} credits`) ?? sense);
  }
  return headers.map((header, at) => {
    const target = guess(header, at);
    const isFree = !taken.has(target) || MAY_REPEAT.includes(target) || target.startsWith('new:');
    taken.add(target);
    return isFree && choices.some(({ id }) => id === target) ? target : 'skip';
  });
}

/** A column of the file, which takes note of its cells as they pass. */
export class Column {
  readonly samples: string[] = [];
  /** Its distinct values, where they matter, up to one more than can be used. */
  readonly words = new Set<string>();
  readonly dates: DateColumn | undefined;
  readonly field: MemberField | undefined;
  readonly isNew: boolean;

  constructor(
    readonly header: string,
    readonly target: Target,
    fields: MemberField[],
    today: string,
  ) {
    const label = fieldInHeader(header).label.replace(/\s+/g, ' ').slice(0, 200);
    const kind = FieldKind.options.find((each) => target === `new:${each}`);
    const known = fields.find(
      (field) => target === `field:${field.id}` || (kind && fold(field.label) === fold(label)),
    );
    const id = `f${newId().replaceAll('-', '')}`;
    this.field =
      known ?? (kind && { id, scope: 'record', label, kind, hint: '', required: false, options: [] });
    this.isNew = this.field !== known;
    const edge = target === 'joinedOn' ? 'start' : target === 'expiresOn' ? 'end' : undefined;
    if (this.field ? this.field.kind === 'date' : target.endsWith('On'))
      this.dates = new DateColumn(
        (text) =>
          (edge && readRoughDate(text, today, edge)) ??
          readDate(text, today, edge === 'end' ? 'any' : 'past'),
      );
  }

  see(text: string, line: number) {
    const { target, field, samples, words } = this;
    if (samples.length < SAMPLES && !samples.includes(text.slice(0, 80)))
      samples.push(text.slice(0, 80).toWellFormed());
    this.dates?.see(text, line);
    const keepsWords = field
      ? this.isNew && hasOptions(field.kind)
      : ['status', 'category', 'chapter'].includes(target);
    if (keepsWords && words.size <= MAX_WORDS)
      for (const word of field?.kind === 'choices' ? text.split('\n') : [text]) words.add(word);
  }
}

/** A column that proves nothing follows the file's other dates. Where that settles nothing, the user is asked. */
export function settleDateOrder(columns: Column[], chosen: ImportSettings['dates']) {
  const inFile = new Set(columns.flatMap(({ dates }) => [...(dates?.proven ?? [])]));
  for (const { dates, header } of columns) {
    if (!dates) continue;
    const [order, other] = dates.proven.size > 0 ? dates.proven : inFile;
    dates.order = chosen ?? (other ? undefined : order);
    if (!dates.order && dates.doubtful)
      throw invalid({
        dates: `"${dates.doubtful.text}" under ${header} (row ${dates.doubtful.line}) is ambiguous: it could be day-first or month-first. Say which these dates are.`,
      });
  }
}
