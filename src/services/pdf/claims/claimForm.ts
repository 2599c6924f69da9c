import {
  PDFDocument,
  PageSizes,
  PrintScaling,
  StandardFonts,
  degrees,
  rgb,
  type PDFEmbeddedPage,
} from 'pdf-lib';
import type { ClaimContent } from '../../../domain/billing/types';
import type { CalendarDate } from '../../../domain/dates';
import { layOutCms1500 } from './cms1500';
import type { Shape } from './shapes';
import { layOutUb04 } from './ub04';

const [, PAGE_HEIGHT] = PageSizes.Letter;
const POINTS_PER_MILLIMETER = 72 / 25.4;
const FORM_COLOR = rgb(0.8, 0.11, 0.16);
const SHADE_COLOR = rgb(0.98, 0.9, 0.92);
const LINE_WIDTHS = { thin: 0.5, dashed: 0.4, thick: 1.6 };

export interface PrinterOffset {
  rightMm: number;
  downMm: number;
}

export interface ClaimFormOptions {
  claimNumber: string;
  /** The date of submission, or today for a draft. */
  date: CalendarDate;
  /** Prints only the data, for preprinted stock, moved by this offset. */
  dataOnlyOffset?: PrinterOffset;
}

/** Draws the form once, as an object that every page refers to. */
async function embedArtwork(document: PDFDocument, shapes: Shape[]): Promise<PDFEmbeddedPage> {
  const page = document.addPage(PageSizes.Letter);
  const bold = await document.embedFont(StandardFonts.HelveticaBold);
  page.setFont(await document.embedFont(StandardFonts.Helvetica));
  for (const shape of shapes) {
    const { x } = shape;
    const y = PAGE_HEIGHT - shape.y;
    if (shape.type === 'label') {
      page.drawText(shape.text, {
        ...{ x, y, size: shape.size, lineHeight: shape.size * 1.15, color: FORM_COLOR },
        font: shape.style === 'regular' ? undefined : bold,
        rotate: degrees(shape.style === 'vertical' ? 90 : 0),
      });
    } else if (shape.type === 'line') {
      page.drawLine({
        start: { x, y },
        end: { x: x + shape.width, y: y - shape.height },
        thickness: LINE_WIDTHS[shape.style],
        dashArray: shape.style === 'dashed' ? [2, 1.5] : undefined,
        color: FORM_COLOR,
      });
    } else {
      page.drawRectangle({
        ...{ x, y: y - shape.height, width: shape.width, height: shape.height },
        ...(shape.type === 'shade'
          ? { color: SHADE_COLOR }
          : { borderColor: FORM_COLOR, borderWidth: LINE_WIDTHS.thin }),
      });
    }
  }
  const artwork = await document.embedPage(page);
  document.removePage(0);
  return artwork;
}

/** The claim on its CMS-1500 or UB-04. This module loads pdf-lib: reach it with `await import`. */
export async function buildClaimForm(
  content: ClaimContent,
  { claimNumber, date, dataOnlyOffset }: ClaimFormOptions,
): Promise<Uint8Array> {
  const layOut = content.form === 'ub04' ? layOutUb04 : layOutCms1500;
  const layout = layOut(content, claimNumber, date);
  const document = await PDFDocument.create();
  const artwork = dataOnlyOffset ? undefined : await embedArtwork(document, layout.artwork);
  const font = await document.embedFont(StandardFonts.Courier);
  const { rightMm, downMm } = dataOnlyOffset ?? { rightMm: 0, downMm: 0 };
  for (const entries of layout.pages) {
    const page = document.addPage(PageSizes.Letter);
    if (artwork) {
      page.drawPage(artwork);
    }
    page.setFont(font);
    for (const { x, y, text, width = text.length } of entries) {
      page.drawText(text, {
        x: x + rightMm * POINTS_PER_MILLIMETER,
        y: PAGE_HEIGHT - y - downMm * POINTS_PER_MILLIMETER,
        size: layout.dataSize * Math.min(1, width / text.length),
      });
    }
  }
  document.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  return document.save();
}
