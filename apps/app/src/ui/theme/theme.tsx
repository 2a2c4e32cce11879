import { DEFAULT_BRAND_COLOR } from '@rollbook/contract/communities';
import { createContext, use, useSyncExternalStore, type ReactNode } from 'react';
import { Appearance, useWindowDimensions } from 'react-native';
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

// The web's `useColorScheme` listens afresh at each render, and so misses a change that comes during one.
const readScheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');
function followScheme(onChange: () => void) {
  const changes = Appearance.addChangeListener(onChange);
  return () => changes.remove();
}

/** Colours what is inside it. `ink` makes every part draw itself for the deep brand ground. Both are inherited. */
export function Theme({ children, ...own }: { brandColor?: string; ink?: boolean; children: ReactNode }) {
  const brandColor = own.brandColor ?? use(BrandColor);
  const ink = own.ink ?? use(IsInk);
  const scheme = useSyncExternalStore(followScheme, readScheme);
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
