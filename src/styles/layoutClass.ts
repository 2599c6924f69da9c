import { MAX_FONT_SCALE } from './fontScale';

export type LayoutClass = 'compact' | 'medium' | 'expanded';

/** Large text counts as a smaller window. It counts half, since spacing and icons do not grow. */
export function calculateEffectiveLength(length: number, fontScale: number): number {
  const textScale = Math.max(1, Math.min(fontScale, MAX_FONT_SCALE));
  return length / ((1 + textScale) / 2);
}

export function getLayoutClass(width: number, fontScale: number): LayoutClass {
  const effectiveWidth = calculateEffectiveLength(width, fontScale);
  if (effectiveWidth < 600) {
    return 'compact';
  }
  return effectiveWidth < 1000 ? 'medium' : 'expanded';
}
