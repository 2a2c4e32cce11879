export type Space = 0 | 4 | 8 | 12 | 16 | 24 | 32 | 48;
export type Weight = 'regular' | 'medium' | 'semibold';
export type Tone = 'neutral' | 'accent' | 'good' | 'warn' | 'bad';

export const RADIUS = { small: 4, large: 12 } as const;
export const TAP_TARGET = 44;
export const MAX_WIDTH = { form: 440, dialog: 560, reading: 680, page: 1120 } as const;
export const BREAKPOINT = { medium: 768, wide: 1200 } as const;
export const FLOATING_SHADOW = '0 12px 40px rgba(0, 0, 0, 0.28)';
