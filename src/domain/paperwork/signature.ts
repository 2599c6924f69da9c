import type { Point, Size } from './boxes';

/** Strokes in the signature pad's coordinates. */
export type Signature = Point[][];

const MIN_SIGNATURE_POINTS = 10;
/** Keeps a small mark from being enlarged to fill its box. */
const MIN_EXTENT = 60;

/** Appends `point` to the last stroke. A repeat, from a finger that does not move, is dropped. */
export function extendSignature(signature: Signature, point: Point): Signature {
  const stroke = signature.at(-1) ?? [];
  const last = stroke.at(-1);
  const isRepeat = last !== undefined && Math.hypot(point.x - last.x, point.y - last.y) < 1;
  return isRepeat ? signature : [...signature.slice(0, -1), [...stroke, point]];
}

export function isSignatureComplete(signature: Signature): boolean {
  return signature.flat().length >= MIN_SIGNATURE_POINTS;
}

/** Scales the strokes, keeping their proportions, into the left of a frame of `size`. */
export function fitSignature(signature: Signature, size: Size): Signature {
  const points = signature.flat();
  const [[left, width], [top, height]] = (['x', 'y'] as const).map(axis => {
    const min = points.reduce((least, point) => Math.min(least, point[axis]), Infinity);
    return [min, points.reduce((most, point) => Math.max(most, point[axis]), min) - min];
  });
  const scale = Math.min(
    size.width / Math.max(width, MIN_EXTENT),
    size.height / Math.max(height, MIN_EXTENT),
  );
  const offsetY = (size.height - height * scale) / 2;
  return signature.map(stroke =>
    stroke.map(({ x, y }) => ({ x: (x - left) * scale, y: (y - top) * scale + offsetY })),
  );
}

/** An SVG path that curves through the midpoints of each stroke's segments. */
export function buildSignaturePath(signature: Signature): string {
  const format = ({ x, y }: Point): string => `${x.toFixed(2)} ${y.toFixed(2)}`;
  return signature
    .filter(stroke => stroke.length > 0)
    .map(stroke => {
      // Cubic curves, because pdf-lib draws a quadratic one with the wrong control points.
      const curves = stroke.slice(1, -1).map((point, index) => {
        const next = stroke[index + 2];
        const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
        return `C${format(point)} ${format(point)} ${format(midpoint)}`;
      });
      return `M${format(stroke[0])}${curves.join('')}L${format(stroke[stroke.length - 1])}`;
    })
    .join('');
}
