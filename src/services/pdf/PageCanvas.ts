import {
  beginText,
  endText,
  moveText,
  rgb,
  setFillingColor,
  setFontAndSize,
  showText,
  type Color,
  type PDFName,
  type PDFPage,
} from 'pdf-lib';
import type { DocumentFont } from './fonts';

/** Every text color keeps its contrast on a monochrome printer or fax. */
export const PDF_COLORS = {
  text: rgb(0.1, 0.1, 0.1),
  secondary: rgb(0.3, 0.33, 0.33),
  primary: rgb(0.08, 0.4, 0.41),
  danger: rgb(0.7, 0.05, 0.05),
  rule: rgb(0.75, 0.79, 0.79),
  tint: rgb(0.91, 0.96, 0.96),
  dangerTint: rgb(0.99, 0.92, 0.92),
  white: rgb(1, 1, 1),
};

export interface TextStyle {
  font: DocumentFont;
  size: number;
  color: Color;
}

/** Draws on one page, in PDF coordinates. */
export class PageCanvas {
  private readonly fontKeys = new Map<DocumentFont, PDFName>();

  constructor(readonly page: PDFPage) {}

  /** `line` is prepared text without a line break, and `y` is its baseline. */
  drawLine(line: string, x: number, y: number, { font, size, color }: TextStyle): void {
    const { name, ref } = font.pdfFont;
    const fontKey = this.fontKeys.get(font) ?? this.page.node.newFontDictionary(name, ref);
    this.fontKeys.set(font, fontKey);
    this.page.pushOperators(
      beginText(),
      setFillingColor(color),
      setFontAndSize(fontKey, size),
      moveText(x, y),
      showText(font.encodeLine(line)),
      endText(),
    );
  }

  fillRectangle(x: number, y: number, width: number, height: number, color: Color): void {
    this.page.drawRectangle({ x, y, width, height, color });
  }
}
