import fontkit from '@pdf-lib/fontkit';
import { PDFHexString, type PDFDocument, type PDFFont } from 'pdf-lib';
import type { PdfFontName, PdfServices } from '../platform/fileServices';

/** Hebrew and Arabic words with the spaces between them. fontkit joins and reverses such a run. */
const RIGHT_TO_LEFT_RUN = /([\u0590-\u065f\u066e-\u06ef]+(?: +[\u0590-\u065f\u066e-\u06ef]+)*)/;
/** Shaping Tifinagh needs a global `regeneratorRuntime`, which browsers lack. */
const UNSHAPEABLE_CHARACTER = /[\u2d30-\u2d7f]/;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]|[\ufe00-\ufe0f]/g;

interface EncodedText {
  glyphs: string;
  /** At size 1. */
  width: number;
}

/** An embedded font. It shapes each character once, because fontkit is slow without a JIT. */
export class DocumentFont {
  private readonly codePoints: Set<number>;
  private readonly cache = new Map<string, EncodedText>();
  /** Whether `prepareText` has replaced a character. */
  hasSubstitutions = false;

  constructor(readonly pdfFont: PDFFont) {
    this.codePoints = new Set(pdfFont.getCharacterSet());
  }

  /** The distinct characters of `text` that this font cannot print. */
  findUnsupportedCharacters(text: string): string[] {
    return [...new Set(normalizeText(text))].filter(character => !this.isSupported(character));
  }

  /** Normalizes `text`, and replaces each unsupported character with its code, as `[U+4E2D]`. */
  prepareText(text: string): string {
    return normalizeText(text).replace(/[^\n -~]/gu, character => {
      if (this.isSupported(character)) {
        return character;
      }
      this.hasSubstitutions = true;
      const code = (character.codePointAt(0) ?? 0).toString(16).toUpperCase();
      return `[U+${code.padStart(4, '0')}]`;
    });
  }

  /** `line` is prepared text without a line break. */
  measureLine(line: string, size: number): number {
    return this.encodeSegments(line).reduce((width, segment) => width + segment.width, 0) * size;
  }

  /** The operand of pdf-lib's `showText`. */
  encodeLine(line: string): PDFHexString {
    return PDFHexString.of(
      this.encodeSegments(line)
        .map(segment => segment.glyphs)
        .join(''),
    );
  }

  /** Prepares `text` and breaks it into lines within `maxWidth`, inside a word if it must. */
  wrapText(text: string, size: number, maxWidth: number): string[] {
    return this.prepareText(text)
      .split('\n')
      .flatMap(paragraph => this.wrapParagraph(paragraph, size, maxWidth));
  }

  private wrapParagraph(paragraph: string, size: number, maxWidth: number): string[] {
    const lines = [''];
    let lineWidth = 0;
    const append = (piece: string): void => {
      if (lineWidth > 0 && lineWidth + this.measureLine(piece.trimEnd(), size) > maxWidth) {
        lines.push('');
        lineWidth = 0;
      }
      lines[lines.length - 1] += piece;
      lineWidth += this.measureLine(piece, size);
    };
    if (this.measureLine(paragraph, size) <= maxWidth) {
      return [paragraph];
    }
    for (const word of paragraph.match(/[^ ]+ *| +/g) ?? []) {
      const fitsOnLine = this.measureLine(word.trimEnd(), size) <= maxWidth;
      (fitsOnLine ? [word] : Array.from(word)).forEach(append);
    }
    return lines.map(line => line.trimEnd());
  }

  private isSupported(character: string): boolean {
    return (
      character === '\n' ||
      (this.codePoints.has(character.codePointAt(0) ?? 0) && !UNSHAPEABLE_CHARACTER.test(character))
    );
  }

  private encodeSegments(line: string): EncodedText[] {
    // `split` puts the captured runs at the odd indexes.
    return line
      .split(RIGHT_TO_LEFT_RUN)
      .flatMap((part, index) => (index % 2 === 1 ? [part] : Array.from(part)))
      .map(segment => this.cache.get(segment) ?? this.shapeSegment(segment));
  }

  private shapeSegment(segment: string): EncodedText {
    const encoded = {
      glyphs: this.pdfFont.encodeText(segment).asString(),
      width: this.pdfFont.widthOfTextAtSize(segment, 1),
    };
    this.cache.set(segment, encoded);
    return encoded;
  }
}

function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '');
}

/** Embeds the glyphs that `document` uses. The standard PDF fonts cannot print "Nguyễn". */
export async function embedFont(
  document: PDFDocument,
  services: Pick<PdfServices, 'loadPdfFont'>,
  name: PdfFontName = 'regular',
): Promise<DocumentFont> {
  document.registerFontkit(fontkit);
  const font = new DocumentFont(
    await document.embedFont(await services.loadPdfFont(name), { subset: true }),
  );
  // Viewers refuse an empty subset.
  font.encodeLine(' ');
  return font;
}
