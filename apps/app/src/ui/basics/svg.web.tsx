import type { SVGProps } from 'react';

// What `react-native-svg` resolves to on the web, where the browser's own elements draw the same for much less.

export function Svg({ testID, ...props }: SVGProps<SVGSVGElement> & { testID?: string }) {
  return <svg {...props} data-testid={testID} />;
}

export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
export const Text = 'text';

/** @alias */
export default Svg;
