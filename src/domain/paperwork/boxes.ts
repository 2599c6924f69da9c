import { createId } from '../ids';
import type { Schemas } from '../records';

/** `x`, `y`, `w` and `h` are fractions of the displayed page, from its top left corner. */
export type TemplateBox = Schemas['TemplateBox'];
export type BoxType = TemplateBox['type'];

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export const MAX_TEMPLATE_PAGES = 100;
export const MAX_TEMPLATE_BOXES = 500;

/** In points. */
const DEFAULT_SIZES: Record<BoxType, Size> = {
  text: { width: 200, height: 24 },
  check: { width: 16, height: 16 },
  signature: { width: 220, height: 56 },
};
const MIN_SIZES: Record<BoxType, Size> = {
  text: { width: 20, height: 10 },
  check: { width: 8, height: 8 },
  signature: { width: 30, height: 14 },
};
const CASCADE_POINTS = 12;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Moves by `offset`, in page fractions, as far as the page allows. */
export function moveBox(box: TemplateBox, offset: Point): TemplateBox {
  return {
    ...box,
    x: clamp(box.x + offset.x, 0, 1 - box.w),
    y: clamp(box.y + offset.y, 0, 1 - box.h),
  };
}

/** Moves the bottom right corner by `offset`, in page fractions. */
export function resizeBox(box: TemplateBox, offset: Point, pageSize: Size): TemplateBox {
  const minimum = MIN_SIZES[box.type];
  return {
    ...box,
    w: clamp(box.w + offset.x, minimum.width / pageSize.width, 1 - box.x),
    h: clamp(box.h + offset.y, minimum.height / pageSize.height, 1 - box.y),
  };
}

/** A new box centered on `center`, or below the boxes of `existing` that are there. */
export function createBox(
  { type, page, center }: { type: BoxType; page: number; center: Point },
  pageSize: Size,
  existing: readonly TemplateBox[],
): TemplateBox {
  const w = Math.min(DEFAULT_SIZES[type].width / pageSize.width, 1);
  const h = Math.min(DEFAULT_SIZES[type].height / pageSize.height, 1);
  let box = moveBox(
    { id: createId(), type, page, x: 0, y: 0, w, h, required: type === 'signature' },
    { x: center.x - w / 2, y: center.y - h / 2 },
  );
  for (const other of sortBoxes(existing)) {
    if (isOverlapping(box, other)) {
      box = moveBox(box, { x: 0, y: other.y + other.h - box.y + CASCADE_POINTS / pageSize.height });
    }
  }
  return box;
}

function isOverlapping(first: TemplateBox, second: TemplateBox): boolean {
  return (
    first.page === second.page &&
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}

/** By page, then from top to bottom, then from left to right. */
export function sortBoxes(boxes: readonly TemplateBox[]): TemplateBox[] {
  return [...boxes].sort((a, b) => a.page - b.page || a.y - b.y || a.x - b.x);
}
