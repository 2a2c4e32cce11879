import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Ruler, stepTowards } from './stretch';

test('from wherever it was, a list comes to draw what is wanted, a row at a time', () => {
  const heights = fc.array(fc.option(fc.integer({ min: 1, max: 900 }), { nil: undefined }), {
    maxLength: 80,
    size: 'max',
  });
  fc.assert(
    fc.property(heights, fc.nat(20_000), fc.nat(20_000), (measured, from, to) => {
      const ruler = new Ruler();
      for (const [row, height] of [...measured.entries()].reverse()) {
        if (height) ruler.measure(row, height);
        ruler.layOut(measured.length, row < 5 ? 50 : 70);
      }
      const between = (top, bottom) => ruler.between(top, bottom);
      const heightOf = (first, end) => measured.slice(first, end).reduce((sum, one = 50) => sum + one, 0);
      expect(ruler.topOf(measured.length)).toBe(heightOf(0, measured.length));
      const [wanted, inView] = [between(to - 800, to + 1600), between(to, to + 800)];
      let drawn = between(from, from + 800);
      for (let steps = 0; steps <= measured.length; steps++) {
        const next = stepTowards(drawn, wanted, inView);
        const kept = Math.max(0, Math.min(next.end, drawn.end) - Math.max(next.first, drawn.first));
        expect(next.end - next.first - kept).toBeLessThanOrEqual(1);
        drawn = next;
      }
      expect(drawn).toEqual(wanted);
      expect(heightOf(0, drawn.first)).toBeLessThanOrEqual(to);
      expect(heightOf(0, drawn.end)).toBeGreaterThanOrEqual(Math.min(to + 800, heightOf(0, measured.length)));
    }),
  );
});
