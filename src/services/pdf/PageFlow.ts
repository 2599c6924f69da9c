import type { Color, PDFDocument } from 'pdf-lib';
import { PDF_COLORS, PageCanvas, type TextStyle } from './PageCanvas';

/** US Letter, in points. */
const PAGE_WIDTH = 612;
export const PAGE_HEIGHT = 792;
export const MARGIN = 42;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const LINE_SPACING = 1.36;
/** A row of at most this height moves to the next page whole; a taller one is split. */
const MAX_UNSPLIT_HEIGHT = 120;

export interface Cell {
  text: string;
  style: TextStyle;
  /** From the left margin. */
  x: number;
  width: number;
  align?: 'left' | 'right';
}

export interface RowOptions {
  /** Above and below the text. */
  padding?: number;
  background?: Color;
  hasRule?: boolean;
  /** The height of what follows and must stay on the row's page. */
  keptHeight?: number;
}

/** Places rows of wrapped text down the page, and continues on a new page when one is full. */
export class PageFlow {
  /** The pages that this flow created. */
  readonly canvases: PageCanvas[] = [];
  /** Called at the top of each new page, to repeat a table's header. */
  onPageBreak: (() => void) | null = null;
  private y = 0;

  constructor(
    private readonly document: PDFDocument,
    /** Applies from the next page. */
    public top: number,
    private readonly bottom: number,
  ) {}

  get canvas(): PageCanvas {
    return this.canvases[this.canvases.length - 1];
  }

  get remainingHeight(): number {
    return this.y - this.bottom;
  }

  /** The next content starts a new page. */
  endPage(): void {
    this.y = 0;
  }

  ensureSpace(height: number): void {
    if (this.remainingHeight < height) {
      this.canvases.push(new PageCanvas(this.document.addPage([PAGE_WIDTH, PAGE_HEIGHT])));
      this.y = this.top;
      this.onPageBreak?.();
    }
  }

  /** Adds nothing at the top of a page. */
  addSpace(height: number): void {
    if (this.y !== this.top) {
      this.y -= height;
    }
  }

  /** Takes `height` from the page and returns the y of its lower edge. */
  allocate(height: number): number {
    this.ensureSpace(height);
    this.y -= height;
    return this.y;
  }

  /** The height that a row of `cell` needs on its first page. */
  measureStart({ text, style, width }: Cell): number {
    const lineCount = style.font.wrapText(text, style.size, width).length;
    return Math.min(lineCount * style.size * LINE_SPACING + 2, MAX_UNSPLIT_HEIGHT);
  }

  addRow(
    cells: readonly Cell[],
    { padding = 1, background, hasRule, keptHeight = 0 }: RowOptions = {},
  ): void {
    const columns = cells.map(({ text, style, width }) =>
      style.font.wrapText(text, style.size, width),
    );
    const size = Math.max(...cells.map(cell => cell.style.size));
    const lineHeight = size * LINE_SPACING;
    const lineCount = Math.max(...columns.map(lines => lines.length));
    const height = lineCount * lineHeight + 2 * padding;
    this.ensureSpace(height > MAX_UNSPLIT_HEIGHT ? 3 * lineHeight : height + keptHeight);
    for (let index = 0; index < lineCount; index++) {
      const below = index === lineCount - 1 ? padding : 0;
      const bandHeight = (index === 0 ? padding : 0) + lineHeight + below;
      const y = this.allocate(bandHeight);
      if (background) {
        // The overlap closes the seam that antialiasing leaves between two bands.
        this.canvas.fillRectangle(MARGIN, y, CONTENT_WIDTH, bandHeight + 0.4, background);
      }
      cells.forEach((cell, cellIndex) =>
        this.drawCellLine(cell, columns[cellIndex][index], y + below + size * 0.33),
      );
    }
    if (hasRule) {
      this.canvas.fillRectangle(MARGIN, this.y, CONTENT_WIDTH, 0.5, PDF_COLORS.rule);
    }
  }

  private drawCellLine(
    { x, width, align, style }: Cell,
    line: string | undefined,
    y: number,
  ): void {
    if (line) {
      const offset = align === 'right' ? width - style.font.measureLine(line, style.size) : 0;
      this.canvas.drawLine(line, MARGIN + x + offset, y, style);
    }
  }
}
