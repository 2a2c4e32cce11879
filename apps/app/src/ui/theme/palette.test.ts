import { wcagContrast } from 'culori';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { paletteOf } from './palette';

const anyBrand = fc.integer({ min: 0, max: 0xffffff }).map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);

test.each(['light', 'dark', 'lightInk', 'darkInk'])(
  'text reads at 4.5:1 on %s, whatever the brand colour',
  (ground) => {
    fc.assert(
      fc.property(anyBrand, (brand) => {
        const { surface, raised, sunken, text, muted, onSolid, outline, tones } = paletteOf(brand, ground);
        for (const { strong, soft } of Object.values(tones)) {
          const pairs = [surface, raised, sunken, soft].flatMap((under) =>
            [text, muted, strong].map((over) => [over, under]),
          );
          for (const pair of [...pairs, [onSolid, strong]])
            expect(wcagContrast(...pair)).toBeGreaterThanOrEqual(4.5);
        }
        expect(wcagContrast(outline, raised)).toBeGreaterThanOrEqual(3);
      }),
      { examples: [['#ffffff'], ['#000000'], ['#ffff00']] },
    );
  },
);
