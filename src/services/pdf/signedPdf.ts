import {
  LineCapStyle,
  LineJoinStyle,
  PDFDocument,
  concatTransformationMatrix,
  popGraphicsState,
  pushGraphicsState,
  rgb,
  setLineJoin,
} from 'pdf-lib';
import {
  getSignature,
  getText,
  isBoxComplete,
  type BoxAnswer,
  type BoxAnswers,
} from '../../domain/paperwork/answers';
import type { Size, TemplateBox } from '../../domain/paperwork/boxes';
import { buildSignaturePath, fitSignature } from '../../domain/paperwork/signature';
import type { PdfServices } from '../platform/fileServices';
import { LINE_SPACING, TEXT_PADDING, layOutText } from './boxText';
import { embedFont, type DocumentFont } from './fonts';
import { PDF_COLORS, PageCanvas } from './PageCanvas';
import { getPageGeometry } from './pageGeometry';
import { SAVE_OPTIONS, loadFlattenedPdf } from './templatePdf';

const INK_COLOR = rgb(0.05, 0.1, 0.3);
const CAPTION_SIZE = 6;
const CAPTION_HEIGHT = 9;
const MIN_CAPTIONED_HEIGHT = 32;
/** From the top of a line to its baseline, at size 1. */
const BASELINE_OFFSET = 0.94;

export interface SignedPdfContent {
  templateBytes: Uint8Array;
  name: string;
  boxes: readonly TemplateBox[];
  answers: BoxAnswers;
  signerName: string;
  completedAt: string;
  /** Printed below each signature that has room for it. */
  caption: string;
}

interface Frame extends Size {
  left: number;
  /** Negative: y runs up from the displayed top of the page. */
  top: number;
}

/** A font for `layOutText`, with the metrics of the one that `buildSignedPdf` embeds. */
export async function loadMeasuringFont(
  services: Pick<PdfServices, 'loadPdfFont'>,
): Promise<DocumentFont> {
  return embedFont(await PDFDocument.create(), services);
}

class BoxPainter {
  constructor(
    private readonly canvas: PageCanvas,
    private readonly pageSize: Size,
    private readonly font: DocumentFont,
    private readonly caption: string,
  ) {}

  drawBox(box: TemplateBox, answer: BoxAnswer | undefined): void {
    const { width, height } = this.pageSize;
    const frame = {
      left: box.x * width,
      top: -box.y * height,
      width: box.w * width,
      height: box.h * height,
    };
    if (box.type === 'text') {
      this.drawText(box, getText(answer), frame);
    } else if (box.type === 'check') {
      this.drawCheck(frame);
    } else {
      this.drawSignature(answer, frame);
    }
  }

  private drawText(box: TemplateBox, text: string, frame: Frame): void {
    const layout = layOutText(this.font, text, box, this.pageSize);
    if ('problem' in layout) {
      throw new Error(`text of box id=${box.id} has problem=${layout.problem}`);
    }
    const { lines, fontSize: size } = layout;
    const top = frame.top - (frame.height - lines.length * size * LINE_SPACING) / 2;
    lines.forEach((line, index) =>
      this.canvas.drawLine(
        line,
        frame.left + TEXT_PADDING,
        top - (index * LINE_SPACING + BASELINE_OFFSET) * size,
        { font: this.font, size, color: INK_COLOR },
      ),
    );
  }

  private drawCheck({ left, top, width, height }: Frame): void {
    const side = Math.min(width, height);
    const [x, y] = [left + (width - side) / 2, top - (height - side) / 2];
    const path = `M${0.18 * side} ${0.55 * side}L${0.42 * side} ${0.8 * side}L${0.84 * side} ${0.2 * side}`;
    this.drawPath(path, x, y, side / 8);
  }

  private drawSignature(answer: BoxAnswer | undefined, frame: Frame): void {
    const { font } = this;
    const caption = font.prepareText(this.caption);
    const width = frame.width - 2 * TEXT_PADDING;
    const hasCaption =
      frame.height >= MIN_CAPTIONED_HEIGHT && font.measureLine(caption, CAPTION_SIZE) <= width;
    const height = frame.height - 2 * TEXT_PADDING - (hasCaption ? CAPTION_HEIGHT : 0);
    const left = frame.left + TEXT_PADDING;
    const path = buildSignaturePath(fitSignature(getSignature(answer), { width, height }));
    this.drawPath(path, left, frame.top - TEXT_PADDING, Math.min(1.3, height / 18));
    if (hasCaption) {
      const style = { font, size: CAPTION_SIZE, color: PDF_COLORS.secondary };
      this.canvas.drawLine(caption, left, frame.top - frame.height + TEXT_PADDING + 1, style);
    }
  }

  private drawPath(path: string, x: number, y: number, borderWidth: number): void {
    this.canvas.page.drawSvgPath(path, {
      x,
      y,
      borderWidth,
      borderColor: INK_COLOR,
      borderLineCap: LineCapStyle.Round,
    });
  }
}

/** Draws the answers into the template's pages. Rejects rather than cut a text. */
export async function buildSignedPdf(
  services: Pick<PdfServices, 'loadPdfFont'>,
  content: SignedPdfContent,
): Promise<Uint8Array> {
  const { boxes, answers } = content;
  const document = await loadFlattenedPdf(content.templateBytes);
  const font = await embedFont(document, services);
  const completedBoxes = boxes.filter(box => isBoxComplete(box, answers[box.id]));
  for (const pageIndex of new Set(completedBoxes.map(box => box.page))) {
    const page = document.getPage(pageIndex);
    const { size, matrix } = getPageGeometry(page);
    const painter = new BoxPainter(new PageCanvas(page), size, font, content.caption);
    page.pushOperators(
      pushGraphicsState(),
      concatTransformationMatrix(...matrix),
      setLineJoin(LineJoinStyle.Round),
    );
    for (const box of completedBoxes.filter(candidate => candidate.page === pageIndex)) {
      painter.drawBox(box, answers[box.id]);
    }
    page.pushOperators(popGraphicsState());
  }
  document.setTitle(content.name);
  document.setAuthor(content.signerName);
  document.setSubject(content.caption);
  document.setModificationDate(new Date(content.completedAt));
  return document.save(SAVE_OPTIONS);
}
