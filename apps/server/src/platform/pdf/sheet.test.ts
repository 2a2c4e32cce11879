import { expect, test, vi } from 'vitest';
import { Sheet } from './sheet';

test('a long title that is fitted on many badges is measured for the first alone', () => {
  const sheet = new Sheet({});
  const measure = vi.spyOn(sheet.doc, 'widthOfString');
  const fit = () => sheet.heightOf('The annual general meeting '.repeat(5), { width: 200, lines: 2 });
  const height = fit();
  expect(measure).toHaveBeenCalled();
  measure.mockClear();
  expect(fit()).toBe(height);
  expect(measure).not.toHaveBeenCalled();
});
