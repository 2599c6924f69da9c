import type { TFunction } from 'i18next';
import { PDFDocument } from 'pdf-lib';
import type { PdfFontName, PdfServices } from '../platform/fileServices';
import { embedFont, type DocumentFont } from './fonts';
import { PDF_COLORS, type TextStyle } from './PageCanvas';
import { CONTENT_WIDTH, MARGIN, PAGE_HEIGHT, PageFlow, type Cell } from './PageFlow';
import { LABEL_LINE_HEIGHT, addLabelStrip, drawPageLabel, wrapSubject } from './pageLabels';

const HEADER_TOP = PAGE_HEIGHT - 28;
const FOOTER_BOTTOM = 26;
const FOOTER_LINE_HEIGHT = 9;
const CELL_PADDING = 4;
const NOTE_FRAME = { x: 4 * CELL_PADDING, width: CONTENT_WIDTH - 5 * CELL_PADDING };
const LABEL_WIDTH = 122;
const COLUMN_WIDTH = CONTENT_WIDTH / 2;
/** The space that a heading needs, so that it never ends a page. */
const HEADING_SPACE = 84;

const TEXT_STYLES = {
  title: ['bold', 17, 'text'],
  heading: ['bold', 12, 'primary'],
  subheading: ['bold', 9.5, 'text'],
  band: ['bold', 9.5, 'primary'],
  body: ['regular', 9, 'text'],
  strong: ['bold', 9, 'text'],
  danger: ['bold', 9, 'danger'],
  label: ['regular', 8.5, 'secondary'],
  tableHeader: ['bold', 7.5, 'text'],
  table: ['regular', 8, 'text'],
  tableNote: ['regular', 7.5, 'secondary'],
  tableDanger: ['bold', 8, 'danger'],
  footer: ['regular', 7, 'secondary'],
} as const;

export interface DocumentOptions {
  t: TFunction;
  title: string;
  /** At the top of every page, beside the page number: see `describeSubject`. */
  subject: string;
  /** At the bottom of every written page. */
  footer: string;
}

export interface LabelledValue {
  label: string;
  value: string;
  isFlagged?: boolean;
}

export type TableCell = string | { text: string; isFlagged: boolean };

export interface Table {
  /** `weight` is the column's share of the width. Default: 1. */
  columns: readonly { label: string; weight?: number; align?: 'left' | 'right' }[];
  /** Each note runs across the table, below its row. */
  rows: readonly { cells: readonly TableCell[]; notes?: readonly string[] }[];
}

/**
 * A flowing, paginated document. Text wraps and continues on the next page; none is cut.
 * This module loads pdf-lib, so reach it, or the module that imports it, with `await import`.
 */
export class DocumentWriter {
  private readonly flow: PageFlow;
  private readonly footerLines: string[];
  /** Each subject, by the index of its first page. */
  private readonly subjects = new Map<number, string>();

  static async create(
    services: Pick<PdfServices, 'loadPdfFont'>,
    options: DocumentOptions,
  ): Promise<DocumentWriter> {
    const document = await PDFDocument.create();
    document.setTitle(options.title);
    document.setCreator(options.t('common.appName'));
    const regular = await embedFont(document, services, 'regular');
    const bold = await embedFont(document, services, 'bold');
    return new DocumentWriter(document, { regular, bold }, options);
  }

  private constructor(
    private readonly document: PDFDocument,
    private readonly fonts: Record<PdfFontName, DocumentFont>,
    private readonly options: DocumentOptions,
  ) {
    const { font, size } = this.getStyle('footer');
    this.footerLines = font.wrapText(options.footer, size, CONTENT_WIDTH);
    this.flow = new PageFlow(
      document,
      HEADER_TOP,
      FOOTER_BOTTOM + this.footerLines.length * FOOTER_LINE_HEIGHT + 10,
    );
    this.startSubject(options.subject);
  }

  /** Starts a new page. It and the following pages are labelled with `subject`. */
  startSubject(subject: string): void {
    const lineCount = wrapSubject(subject, this.getStyle('strong'), CONTENT_WIDTH).length;
    this.subjects.set(this.document.getPageCount(), subject);
    this.flow.top = HEADER_TOP - lineCount * LABEL_LINE_HEIGHT - 12;
    this.flow.endPage();
  }

  addSpace(): void {
    this.flow.addSpace(6);
  }

  addTitle(text: string): void {
    this.flow.addRow([this.buildCell(text, 'title')]);
  }

  addHeading(text: string): void {
    this.flow.addSpace(12);
    this.flow.ensureSpace(HEADING_SPACE + 24);
    this.flow.addRow([this.buildCell(text, 'heading')], { padding: 2, hasRule: true });
    this.flow.addSpace(3);
  }

  addSubheading(text: string): void {
    this.flow.addSpace(6);
    this.flow.ensureSpace(HEADING_SPACE);
    this.flow.addRow([this.buildCell(text, 'subheading')], { padding: 2 });
  }

  /** A compact heading, for a document that should fit one page. */
  addBand(text: string): void {
    this.flow.addSpace(5);
    this.flow.ensureSpace(HEADING_SPACE / 2);
    this.flow.addRow([this.buildCell(text, 'band')], { hasRule: true });
    this.flow.addSpace(2);
  }

  addParagraph(text: string, style: 'body' | 'strong' | 'label' | 'danger' = 'body'): void {
    this.flow.addRow([this.buildCell(text, style)]);
  }

  /** A tinted box for what the reader must not miss. */
  addCallout(items: readonly LabelledValue[]): void {
    const isDanger = items.some(item => item.isFlagged);
    this.flow.addSpace(6);
    for (const item of items) {
      this.flow.addRow(this.buildPair(item, 6, CONTENT_WIDTH - 12), {
        padding: 3,
        background: isDanger ? PDF_COLORS.dangerTint : PDF_COLORS.tint,
      });
    }
    this.flow.addSpace(4);
  }

  /** Label and value pairs: short ones two to a line, long ones across the page. */
  addValues(items: readonly LabelledValue[], { isSingleColumn = false } = {}): void {
    const isShort = (item: LabelledValue | undefined): item is LabelledValue =>
      item !== undefined &&
      this.buildPair(item, 0, COLUMN_WIDTH).every(
        ({ text, width, style }, index) =>
          style.font.wrapText(text, style.size, width).length <= (index === 0 ? 2 : 1),
      );
    for (let index = 0; index < items.length; index++) {
      const [item, next] = [items[index], items[index + 1]];
      if (!isSingleColumn && isShort(item) && isShort(next)) {
        this.flow.addRow([
          ...this.buildPair(item, 0, COLUMN_WIDTH),
          ...this.buildPair(next, COLUMN_WIDTH, COLUMN_WIDTH),
        ]);
        index += 1;
      } else {
        this.flow.addRow(this.buildPair(item, 0, CONTENT_WIDTH));
      }
    }
  }

  /** The header repeats on each page. */
  addTable({ columns, rows }: Table): void {
    const totalWeight = columns.reduce((total, { weight = 1 }) => total + weight, 0);
    let x = CELL_PADDING;
    const frames = columns.map(({ weight = 1, align }) => {
      const width = (CONTENT_WIDTH * weight) / totalWeight;
      x += width;
      return { x: x - width, width: width - 2 * CELL_PADDING, align };
    });
    const addHeader = (): void =>
      this.flow.addRow(
        columns.map(({ label }, index) => this.buildCell(label, 'tableHeader', frames[index])),
        { padding: 3, background: PDF_COLORS.tint },
      );
    this.flow.addSpace(2);
    this.flow.ensureSpace(HEADING_SPACE - 24);
    addHeader();
    this.flow.onPageBreak = addHeader;
    for (const { cells, notes = [] } of rows) {
      const note = notes.length > 0 && this.buildCell(notes.join('\n'), 'tableNote', NOTE_FRAME);
      this.flow.addRow(
        cells.map((cell, index) =>
          typeof cell === 'string'
            ? this.buildCell(cell, 'table', frames[index])
            : this.buildCell(cell.text, cell.isFlagged ? 'tableDanger' : 'table', frames[index]),
        ),
        { padding: 2.5, hasRule: !note, keptHeight: note ? this.flow.measureStart(note) : 0 },
      );
      if (note) {
        this.flow.addRow([note], { hasRule: true });
      }
    }
    this.flow.onPageBreak = null;
    this.flow.addSpace(4);
  }

  /** Adds a captioned JPEG, scaled to fit the page. */
  async addImage(bytes: Uint8Array, caption: string): Promise<void> {
    // pdf-lib reads the whole underlying buffer, so pass one that holds only the image.
    const image = await this.document.embedJpg(new Uint8Array(bytes));
    const { width, height } = image.scaleToFit(CONTENT_WIDTH, 600);
    this.flow.ensureSpace(height + 40);
    this.addSubheading(caption);
    const y = this.flow.allocate(height);
    this.flow.canvas.page.drawImage(image, { x: MARGIN, y, width, height });
  }

  /** Appends the pages of another PDF, with their annotations and filled form fields. */
  async appendPdf(source: PDFDocument): Promise<void> {
    for (const page of await this.document.copyPages(source, source.getPageIndices())) {
      this.document.addPage(page);
    }
    this.flow.endPage();
  }

  /** Labels the pages and returns the file. */
  async save(): Promise<Uint8Array> {
    const { t } = this.options;
    if (Object.values(this.fonts).some(font => font.hasSubstitutions)) {
      this.flow.addSpace(8);
      this.addParagraph(t('pdf.substitutionNote'), 'label');
    }
    const canvases = new Map(this.flow.canvases.map(canvas => [canvas.page.ref, canvas]));
    const pages = this.document.getPages();
    let subject = '';
    pages.forEach((page, index) => {
      subject = this.subjects.get(index) ?? subject;
      const label = {
        subject,
        pageNumber: t('pdf.pageNumber', { pageNumber: index + 1, pageCount: pages.length }),
        subjectStyle: this.getStyle('strong'),
        numberStyle: this.getStyle('label'),
      };
      const canvas = canvases.get(page.ref);
      if (!canvas) {
        addLabelStrip(page, label);
        return;
      }
      drawPageLabel(canvas, label, { x: MARGIN, top: HEADER_TOP, width: CONTENT_WIDTH });
      this.footerLines.forEach((line, lineIndex) => {
        const y = FOOTER_BOTTOM + (this.footerLines.length - 1 - lineIndex) * FOOTER_LINE_HEIGHT;
        canvas.drawLine(line, MARGIN, y, this.getStyle('footer'));
      });
    });
    return this.document.save({ updateFieldAppearances: false });
  }

  private buildPair({ label, value, isFlagged }: LabelledValue, x: number, width: number): Cell[] {
    return [
      this.buildCell(label, 'label', { x, width: LABEL_WIDTH - 8 }),
      this.buildCell(value, isFlagged ? 'danger' : 'body', {
        x: x + LABEL_WIDTH,
        width: width - LABEL_WIDTH - 6,
      }),
    ];
  }

  private buildCell(
    text: string,
    style: keyof typeof TEXT_STYLES,
    frame: Omit<Cell, 'text' | 'style'> = { x: 0, width: CONTENT_WIDTH },
  ): Cell {
    return { text, style: this.getStyle(style), ...frame };
  }

  private getStyle(name: keyof typeof TEXT_STYLES): TextStyle {
    const [font, size, color] = TEXT_STYLES[name];
    return { font: this.fonts[font], size, color: PDF_COLORS[color] };
  }
}
