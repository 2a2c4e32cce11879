import {
  convert,
  gamutMapOKLCH,
  hexToRGB,
  MapToL,
  OKLCH,
  RGBToHex,
  sRGB,
  sRGBGamut,
  XYZ,
} from '@texel/color';
import type { Tone } from './tokens';

const READABLE = 4.5;
const STATUS_HUES = { good: 152, warn: 68, bad: 25 };

/** Lightness and chroma in OKLCH. `ink` is the deep brand colour of bars and cards' faces. */
const GROUNDS = {
  light: {
    surface: [0.972, 0.006],
    raised: [1, 0],
    sunken: [0.945, 0.01],
    border: [0.89, 0.012],
    outline: [0.62, 0.02],
    muted: [0.47, 0.02],
    text: [0.22, 0.02],
    soft: [0.945, 0.03],
  },
  dark: {
    surface: [0.175, 0.012],
    raised: [0.22, 0.015],
    sunken: [0.265, 0.018],
    border: [0.32, 0.02],
    outline: [0.55, 0.02],
    muted: [0.74, 0.02],
    text: [0.95, 0.005],
    soft: [0.29, 0.045],
  },
  lightInk: {
    surface: [0.28, 0.06],
    raised: [0.31, 0.06],
    sunken: [0.34, 0.06],
    border: [0.39, 0.06],
    outline: [0.65, 0.05],
    muted: [0.82, 0.03],
    text: [0.99, 0],
    soft: [0.38, 0.07],
  },
  darkInk: {
    surface: [0.25, 0.06],
    raised: [0.28, 0.06],
    sunken: [0.31, 0.06],
    border: [0.36, 0.06],
    outline: [0.62, 0.05],
    muted: [0.8, 0.03],
    text: [0.97, 0],
    soft: [0.35, 0.07],
  },
} as const;

export type Ground = keyof typeof GROUNDS;
export type Palette = ReturnType<typeof paletteOf>;

const hex = (l: number, c: number, h: number) =>
  RGBToHex(gamutMapOKLCH([l, c, h], sRGBGamut, sRGB, undefined, MapToL));

function contrast(...pair: [string, string]) {
  const luminances = pair.map((color) => (convert(hexToRGB(color), sRGB, XYZ)[1] ?? 0) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

export function paletteOf(brandColor: string, ground: Ground) {
  const [l = 0, c = 0, h = 0] = convert(hexToRGB(brandColor), sRGB, OKLCH);
  const levels = GROUNDS[ground];
  const isLight = ground === 'light';
  const tinted = (job: keyof typeof levels) => hex(levels[job][0], Math.min(levels[job][1], c), h);

  /** A colour and its pale ground, the colour's lightness moved until it reads on every ground. */
  function tone(lightness: number, chroma: number, hue: number) {
    const soft = hex(levels.soft[0], Math.min(levels.soft[1], chroma), hue);
    const reads = (color: string) =>
      [soft, tinted('sunken')].every((under) => contrast(color, under) >= READABLE);
    let moved = isLight ? lightness : Math.max(lightness, 0.76);
    while (!reads(hex(moved, chroma, hue))) moved += isLight ? -0.01 : 0.01;
    return { strong: hex(moved, chroma, hue), soft };
  }

  const tones: Record<Tone, { strong: string; soft: string }> = {
    neutral: { strong: tinted('muted'), soft: tinted('sunken') },
    accent: tone(l, c, h),
    good: tone(0.5, 0.13, STATUS_HUES.good),
    warn: tone(0.52, 0.13, STATUS_HUES.warn),
    bad: tone(0.5, 0.18, STATUS_HUES.bad),
  };
  return {
    surface: tinted('surface'),
    raised: tinted('raised'),
    sunken: tinted('sunken'),
    border: tinted('border'),
    /** The edge of a control, which must stand out by 3:1. */
    outline: tinted('outline'),
    text: tinted('text'),
    muted: tinted('muted'),
    accent: tones.accent.strong,
    good: tones.good.strong,
    warn: tones.warn.strong,
    bad: tones.bad.strong,
    /** Text on a solid accent, good, warn or bad. */
    onSolid: tinted(isLight ? 'raised' : 'surface'),
    scrim: 'rgba(6, 12, 18, 0.6)',
    tones,
  };
}

export type ColorName = Exclude<keyof Palette, 'tones'>;
