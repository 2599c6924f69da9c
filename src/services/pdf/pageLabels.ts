import {
  concatTransformationMatrix,
  popGraphicsState,
  pushGraphicsState,
  type PDFPage,
} from 'pdf-lib';
import { PDF_COLORS, PageCanvas, type TextStyle } from './PageCanvas';
import { getVisibleBounds } from './pageGeometry';

export const LABEL_LINE_HEIGHT = 12;
const STRIP_PADDING = 10;
const STRIP_MARGIN = 24;
const PAGE_NUMBER_WIDTH = 100;

export interface PageLabel {
  subject: string;
  pageNumber: string;
  subjectStyle: TextStyle;
  numberStyle: TextStyle;
}

export function wrapSubject(subject: string, style: TextStyle, width: number): string[] {
  return style.font.wrapText(subject, style.size, width - PAGE_NUMBER_WIDTH);
}

/** Draws the subject and the page number below `top`. */
export function drawPageLabel(
  canvas: PageCanvas,
  { subject, pageNumber, subjectStyle, numberStyle }: PageLabel,
  { x, top, width }: { x: number; top: number; width: number },
): void {
  const baseline = top - subjectStyle.size;
  wrapSubject(subject, subjectStyle, width).forEach((line, index) =>
    canvas.drawLine(line, x, baseline - index * LABEL_LINE_HEIGHT, subjectStyle),
  );
  const numberWidth = numberStyle.font.measureLine(pageNumber, numberStyle.size);
  canvas.drawLine(pageNumber, x + width - numberWidth, baseline, numberStyle);
}

/** Labels a page of another PDF on a strip added above it, so that no content is covered. */
export function addLabelStrip(page: PDFPage, label: PageLabel): void {
  const { left, bottom, right, top } = getVisibleBounds(page);
  const quarterTurns = ((Math.round(page.getRotation().angle / 90) % 4) + 4) % 4;
  const width = quarterTurns % 2 === 0 ? right - left : top - bottom;
  // A scan can measure a point per pixel; the label keeps its size relative to a letter page.
  const scale = width / 612;
  const textWidth = width / scale - 2 * STRIP_MARGIN;
  const lineCount = wrapSubject(label.subject, label.subjectStyle, textWidth).length;
  const height = lineCount * LABEL_LINE_HEIGHT + 2 * STRIP_PADDING;
  const added = height * scale;
  // By rotation: the displayed top left corner, the direction of its x axis, and the new bounds.
  const [x, y, cosine, sine, ...bounds] = [
    [left, top, 1, 0, left, bottom, right, top + added],
    [left, bottom, 0, 1, left - added, bottom, right, top],
    [right, bottom, -1, 0, left, bottom - added, right, top],
    [right, top, 0, -1, left, bottom, right + added, top],
  ][quarterTurns];
  const box = [bounds[0], bounds[1], bounds[2] - bounds[0], bounds[3] - bounds[1]] as const;
  page.setMediaBox(...box);
  page.setCropBox(...box);
  const [a, b] = [cosine * scale, sine * scale];
  // Normalizing isolates the graphics state of the existing content.
  page.node.normalize();
  page.pushOperators(pushGraphicsState(), concatTransformationMatrix(a, b, -b, a, x, y));
  const canvas = new PageCanvas(page);
  canvas.fillRectangle(0, 0, width / scale, height, PDF_COLORS.white);
  canvas.fillRectangle(0, 0, width / scale, 0.5, PDF_COLORS.rule);
  drawPageLabel(canvas, label, { x: STRIP_MARGIN, top: height - STRIP_PADDING, width: textWidth });
  page.pushOperators(popGraphicsState());
}
