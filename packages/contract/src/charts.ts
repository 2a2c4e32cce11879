import type { Compared, Overview, Part } from './analytics';
import { parseDay } from './calendar';
import { FIGURES, type FigureId, type Wording } from './figures';
import { decimalsOf } from './money';

// A chart's geometry, from the top left. The screen and the report only draw it.

const STEP_FORMATS = {
  day: { day: 'numeric', month: 'short' },
  week: { day: 'numeric', month: 'short' },
  month: { month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
} as const;

export const spellSteps = ({ step, steps }: Pick<Overview, 'step' | 'steps'>, locale?: string) =>
  steps.map(({ from }) => parseDay(from).toLocaleString(STEP_FORMATS[step], { locale }));

export const isBlank = (values: Compared[], { unit }: Wording) =>
  values.every(({ value, before }) => (unit === 'share' ? (value ?? before) === null : !value && !before));

/** Each part with the length of its bar, from 0 to 1. */
export function withLengths(parts: Part[], { unit }: Wording) {
  const longest = ceilingOf(unit) ?? Math.max(1, ...parts.map(({ value }) => value ?? 0));
  return parts.map((part) => ({ ...part, length: Math.max(0, part.value ?? 0) / longest }));
}

const ceilingOf = (unit: Wording['unit']) => (unit === 'share' ? 1 : unit === 'stars' ? 5 : undefined);

/** Round values that take in zero and all of these. */
function ticksOver(values: number[], { unit }: Wording) {
  const [low, high] = [Math.min(0, ...values), ceilingOf(unit) ?? Math.max(1, ...values)];
  const rough = Math.max(1, (high - low) / 5);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = unit === 'share' ? 0.25 : power * ([1, 2, 5].find((times) => times * power >= rough) ?? 10);
  const first = Math.floor(low / step);
  return Array.from({ length: Math.ceil(high / step) - first + 1 }, (_, at) => (first + at) * step);
}

function spellTick(value: number, { unit, currency, locale }: Wording) {
  if (unit !== 'money') return value.toLocaleString(locale, unit === 'share' ? { style: 'percent' } : {});
  const whole = value / 10 ** decimalsOf(currency);
  return whole.toLocaleString(locale, { style: 'currency', currency, minimumFractionDigits: 0 });
}

interface Frame {
  width: number;
  height: number;
  fontSize: number;
}

/** Bars for what adds up over time, and lines for levels and means. `value` and `before` are SVG paths. */
export function plot(
  { id, series }: { id: FigureId; series: Compared[] },
  names: string[],
  wording: Wording,
  { width, height, fontSize }: Frame,
) {
  const widthOf = (texts: string[]) => Math.max(...texts.map(({ length }) => length)) * fontSize * 0.62;
  const ticks = ticksOver(
    series.flatMap(({ value, before }) => [value ?? 0, before ?? 0]),
    wording,
  );
  const [low, high] = [Math.min(...ticks), Math.max(...ticks)];
  const left = widthOf(ticks.map((tick) => spellTick(tick, wording))) + fontSize;
  const [top, bottom] = [fontSize, height - fontSize * 2];
  const band = (width - left) / series.length;
  const xOf = (at: number) => left + band * (at + 0.5);
  const yOf = (value: number) => bottom - ((value - low) / (high - low)) * (bottom - top);

  function bars(key: keyof Compared) {
    const across = Math.min(band * 0.38, fontSize * 3) * (key === 'value' ? 1 : -1);
    return series.map(({ [key]: value }, at) =>
      value ? `M${xOf(at)} ${yOf(0)}V${yOf(value)}h${across}V${yOf(0)}Z` : '',
    );
  }
  function line(key: keyof Compared) {
    const radius = fontSize / 8;
    const arc = (across: number) => `a${radius} ${radius} 0 1 0 ${across} 0`;
    return series.map(({ [key]: value }, at) => {
      if (value === null) return '';
      const point = `${xOf(at)} ${yOf(value)}`;
      const isJoined = typeof series[at - 1]?.[key] === 'number';
      return `${isJoined ? 'L' : 'M'}${point}m${-radius} 0${arc(radius * 2)}${arc(radius * -2)}M${point}`;
    });
  }

  const isLine = Boolean(FIGURES[id].takenOn ?? ceilingOf(wording.unit));
  const draw = isLine ? line : bars;
  const nameWidth = widthOf(names);
  const every = Math.ceil((nameWidth + fontSize) / band);
  return {
    left,
    isLine,
    value: draw('value').join(''),
    before: draw('before').join(''),
    ticks: ticks.map((tick) => ({ y: yOf(tick), text: spellTick(tick, wording) })),
    names: names
      .map((text, at) => ({ text, x: xOf(at) }))
      .filter(({ x }, at) => at % every === 0 && x + nameWidth / 2 <= width),
  };
}
