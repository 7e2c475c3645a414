import type { CurveNode } from '@/services/widgets';

/** Returns the curve as an SVG document of `width` by `curve.height` points. */
export function createCurveSvg(curve: CurveNode, width: number): string {
  const { values, dotIndex, height, color, fillColor, dotColor } = curve;
  const points = values.map((value, index) => [
    (index * width) / (values.length - 1),
    height * (1 - value / 100),
  ]);
  const line = `M${points.join('L')}`;
  const [dotX, dotY] = points[dotIndex] ?? [];
  return (
    // Without a size, AndroidSVG draws into a square.
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">` +
    `<path d="${line}V${height}H0Z" fill="${fillColor}"/>` +
    `<path d="${line}" fill="none" stroke="${color}" stroke-width="2" stroke-linejoin="round"/>` +
    `<circle cx="${dotX}" cy="${dotY}" r="4.5" fill="${dotColor}"/></svg>`
  );
}
