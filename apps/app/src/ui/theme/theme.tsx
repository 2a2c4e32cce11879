import { DEFAULT_BRAND_COLOR } from '@rollbook/contract/communities';
import { createContext, use, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { paletteOf, type Ground, type Palette } from './palette';
import { BREAKPOINT } from './tokens';

const BrandColor = createContext(DEFAULT_BRAND_COLOR);
const IsInk = createContext(false);
const Colors = createContext<Palette | null>(null);
const palettes = new Map<string, Palette>();

function cachedPalette(brandColor: string, ground: Ground) {
  const palette = palettes.get(brandColor + ground) ?? paletteOf(brandColor, ground);
  palettes.set(brandColor + ground, palette);
  return palette;
}

/** Colours what is inside it. `ink` makes every part draw itself for the deep brand ground. Both are inherited. */
export function Theme({ children, ...own }: { brandColor?: string; ink?: boolean; children: ReactNode }) {
  const brandColor = own.brandColor ?? use(BrandColor);
  const ink = own.ink ?? use(IsInk);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <BrandColor value={brandColor}>
      <IsInk value={ink}>
        <Colors value={cachedPalette(brandColor, ink ? `${scheme}Ink` : scheme)}>{children}</Colors>
      </IsInk>
    </BrandColor>
  );
}

export const useColors = () => use(Colors) ?? cachedPalette(DEFAULT_BRAND_COLOR, 'light');

export function useWidth(): 'narrow' | 'medium' | 'wide' {
  const { width } = useWindowDimensions();
  if (width < BREAKPOINT.medium) return 'narrow';
  return width < BREAKPOINT.wide ? 'medium' : 'wide';
}
