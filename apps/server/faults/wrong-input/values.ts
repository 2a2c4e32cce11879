import { encodeCursor } from '#platform';
import type { z } from 'zod';
import type { Random } from '../../dev/large/random';

export type Schema = z.core.JSONSchema.JSONSchema;

// No value here names a host that exists.

const TEXTS = [
  ...[
    '',
    ' ',
    '\n',
    '\t\r\n',
    'a\r\nBcc: b@example.org',
    '\0',
    'a\0b',
    '\ud800',
    'a\udfffb',
    '\uffff',
    '\ufeff',
  ],
  ...[
    '\u202eevil',
    '\u200b',
    '\u0301',
    '\u2028',
    '\x01\x1b\x7f',
    'İßǅﬃ',
    '\ufdfa',
    '😀',
    '名前',
    'اسم',
    '𝔘𝔫𝔦',
  ],
  ...['__proto__', 'constructor', 'toString', 'hasOwnProperty', 'length', 'null', 'undefined', 'NaN', 'true'],
  ...[
    "'",
    '"',
    '\\',
    '\\u0000',
    '%',
    '_',
    '%00',
    '%zz',
    '*',
    '(',
    '[',
    '$1',
    '$&',
    '?',
    '~',
    '.',
    '..',
    '-',
    '/',
  ],
  ...["' or 1=1 --", '../../secret', '<script>1</script>', '=1+1', '{name}', '{constructor}', '{}', '[]'],
  ...['&#0;', '&#xD800;', '[a](javascript:1)', '[a](http://[)', '<@00000000-0000-0000-0000-000000000000>'],
  ...[
    'javascript:1',
    'https://',
    'https://a.invalid/%',
    'a@b',
    '@',
    '+0',
    '+447700900999',
    'Etc/GMT+12',
    'XXX',
  ],
  ...[
    '0',
    '-1',
    '1.5',
    '1e400',
    '0x10',
    '99999999999999999999',
    '02-29',
    '12-31',
    'Pacific/Kiritimati',
    'JPY',
  ],
];
const UNITS = ['x', 'a ', '😀', 'x😀', '名', '\ufdfa', '> ', '- ', '*', '[', '\n', '9', 'e\u0301', '"'];
const LENGTHS = [30, 64, 65, 101, 200, 255, 1000, 2800, 5000, 10_000, 70_000];

const DAYS = [
  ...['0000-01-01', '0001-01-01', '0099-12-31', '1582-10-10', '1899-12-31', '1900-01-01', '1969-12-31'],
  ...['2000-02-29', '2023-02-29', '2024-02-29', '2030-03-31', '2038-01-19', '2999-12-31', '3000-01-01'],
  ...['9999-12-31', '2030-13-01', '+275760-09-13'],
];
const TIMES = [
  ...['T00:00:00.000Z', 'T23:59:59.999Z', 'T23:59:59-23:59', 'T00:00:00+23:59', 'T01:30', 'T12:00:00Z'],
  ...['T24:00:00Z', 'T23:59:60Z', 'T00:00:00.99999999999999999999999999999999999Z'],
];
const NUMBERS = [
  ...[0, 1, -1, 2, 7, 0.1, 0.25, 1.5, 1e-7, 5e-324, 100, 366, 10_000, 2 ** 31, -(2 ** 31) - 1, 2 ** 32, 1e12],
  ...[8.64e15, Number.MAX_SAFE_INTEGER, Number.MIN_SAFE_INTEGER, 2 ** 63, 1e21, Number.MAX_VALUE],
];
const MOST_ITEMS = 300;

export const asSchema = (schema: unknown) => (typeof schema === 'object' && schema ? (schema as Schema) : {});

/** Draws the values that are put in place of valid ones. */
export class Generator {
  constructor(
    readonly random: Random,
    /** Gives the id of something real, of the same kind as `like` if it can. */
    readonly anId: (like?: unknown) => string,
  ) {}

  text(most?: number): string {
    const { pick, chance, below } = this.random;
    if (chance(0.7)) return pick(TEXTS);
    const length = Math.min(most ?? pick(LENGTHS), 70_000);
    // PostgreSQL compresses what it indexes, so only varied text can be too long for it.
    if (chance(0.3))
      return Array.from({ length }, () => String.fromCharCode(0xac00 + below(11_000))).join('');
    const unit = pick(UNITS);
    return unit.repeat(length / unit.length);
  }

  /** Of any type. */
  anything(): unknown {
    const { pick } = this.random;
    const depth = pick([2, 30, 33, 1000]);
    return pick<() => unknown>([
      () => this.text(),
      () => this.text(),
      () => pick(NUMBERS),
      () => pick([null, undefined, true, false, [], {}, [null], [[]], [{}]]),
      () => pick(DAYS) + pick(['', ...TIMES]),
      () => this.anId(),
      () => [this.text(), this.text()],
      () => Object.fromEntries([[this.text(), this.text()]]),
      () => JSON.parse(pick(['{"__proto__":{"isOperator":true}}', '{"toString":1,"length":1e9}'])) as unknown,
      () => JSON.parse('{"a":['.repeat(depth) + ']}'.repeat(depth)) as unknown,
    ])();
  }

  cursor() {
    const { pick, below } = this.random;
    const key = () => pick<unknown>([this.text(40), pick(NUMBERS), this.anId(), pick(DAYS)]);
    return encodeCursor(Array.from({ length: 1 + below(3) }, key));
  }

  /** One of the alternatives, where a schema has several. */
  narrow(schema: Schema): Schema {
    const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf;
    return alternatives ? this.narrow(asSchema(this.random.pick(alternatives))) : schema;
  }

  /** At the edge of what a schema allows, and so likely to get past validation. */
  fitting(wide: Schema, name = ''): unknown {
    const { pick, chance } = this.random;
    const schema = this.narrow(wide);
    if (schema.const !== undefined) return schema.const;
    if (schema.enum) return pick(schema.enum);
    switch (schema.type) {
      case 'null':
        return null;
      case 'boolean':
        return chance(0.5);
      case 'integer':
      case 'number':
        return pick([schema.minimum ?? 0, schema.maximum ?? 1, pick([1, 2, 3]), pick(NUMBERS)]);
      case 'string':
        return this.#fittingText(schema, name);
      case 'array': {
        const length = pick([schema.minItems ?? 0, 1, 2, Math.min(schema.maxItems ?? 50, MOST_ITEMS)]);
        const items = Array.from({ length: Math.min(length, pick([1, 3])) }, () =>
          this.fitting(asSchema(schema.items), name),
        );
        return Array.from({ length }, (_, index) => items[index % items.length]);
      }
      case 'object':
        return this.#fittingObject(schema);
      default:
        return this.anything();
    }
  }

  #fittingText({ format, pattern = '', maxLength }: Schema, name: string) {
    const { pick, chance, below } = this.random;
    const day = chance(0.3)
      ? new Date(Date.now() + (below(800) - 400) * 86_400_000).toISOString().slice(0, 10)
      : pick(DAYS);
    if (format === 'date') return day;
    if (format === 'date-time' || pattern.includes(')T(')) return day + pick(TIMES);
    if (name === 'after' && chance(0.8)) return this.cursor();
    if (/(^id|Id)s?$/.test(name) && chance(0.8)) return this.anId(name);
    if (/mail/i.test(name) && chance(0.6))
      return `${pick(["o'b+", 'x'.repeat(230), '_'])}${below(99)}@example.org`;
    return this.text(maxLength);
  }

  #fittingObject({ properties, required = [], additionalProperties, propertyNames }: Schema) {
    const entries = properties
      ? Object.entries(properties).filter(([name]) => required.includes(name) || this.random.chance(0.3))
      : [
          [
            String(this.fitting({ type: 'string', ...asSchema(propertyNames) })),
            additionalProperties,
          ] as const,
        ];
    return Object.fromEntries(entries.map(([name, inner]) => [name, this.fitting(asSchema(inner), name)]));
  }
}
