import type { PDFPage } from 'pdf-lib';
import type { Size } from '../../domain/paperwork/boxes';

const LETTER_WIDTH = 612;

export type Matrix = [number, number, number, number, number, number];

export interface PageGeometry {
  /** As displayed. A page larger than letter size, such as a scan, is measured as if reduced. */
  size: Size;
  /** Maps those units, with the origin at the displayed top left and y up, to the page's space. */
  matrix: Matrix;
}

/** The intersection of CropBox and MediaBox, whose corners can be stored in either order. */
export function getVisibleBounds(
  page: PDFPage,
): Record<'left' | 'bottom' | 'right' | 'top', number> {
  const boxes = [page.getMediaBox(), page.getCropBox()];
  return {
    left: Math.max(...boxes.map(({ x, width }) => Math.min(x, x + width))),
    right: Math.min(...boxes.map(({ x, width }) => Math.max(x, x + width))),
    bottom: Math.max(...boxes.map(({ y, height }) => Math.min(y, y + height))),
    top: Math.min(...boxes.map(({ y, height }) => Math.max(y, y + height))),
  };
}

export function getPageGeometry(page: PDFPage): PageGeometry {
  const { left, bottom, right, top } = getVisibleBounds(page);
  const quarterTurns = ((Math.round(page.getRotation().angle / 90) % 4) + 4) % 4;
  const sides = [right - left, top - bottom];
  const [width, height] = quarterTurns % 2 === 0 ? sides : sides.reverse();
  const scale = Math.max(1, Math.min(width, height) / LETTER_WIDTH);
  // By rotation: the displayed top left corner and the direction of the displayed x axis.
  const [x, y, a, b] = [
    [left, top, scale, 0],
    [left, bottom, 0, scale],
    [right, bottom, -scale, 0],
    [right, top, 0, -scale],
  ][quarterTurns];
  return { size: { width: width / scale, height: height / scale }, matrix: [a, b, -b, a, x, y] };
}
