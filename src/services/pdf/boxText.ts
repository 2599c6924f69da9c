import type { Size, TemplateBox } from '../../domain/paperwork/boxes';
import type { DocumentFont } from './fonts';

const FONT_SIZES = [12, 11, 10, 9, 8, 7, 6];
const MIN_CHARACTER_AREA = 6;
export const LINE_SPACING = 1.2;
export const TEXT_PADDING = 2;

export interface TextLayout {
  lines: string[];
  fontSize: number;
}

export type TextProblem =
  { problem: 'tooLong' } | { problem: 'unsupportedCharacters'; characters: string[] };

/** Fits `text` in its box at the largest size that holds all of it, or says why none does. */
export function layOutText(
  font: DocumentFont,
  text: string,
  box: TemplateBox,
  pageSize: Size,
): TextLayout | TextProblem {
  const width = box.w * pageSize.width - 2 * TEXT_PADDING;
  const height = box.h * pageSize.height;
  // Refuses a long paste without wrapping it at every size.
  if (text.length * MIN_CHARACTER_AREA > width * height) {
    return { problem: 'tooLong' };
  }
  const characters = font.findUnsupportedCharacters(text);
  if (characters.length > 0) {
    return { problem: 'unsupportedCharacters', characters };
  }
  for (const fontSize of FONT_SIZES) {
    const lines = font.wrapText(text.trim(), fontSize, width);
    if (lines.length * fontSize * LINE_SPACING <= height) {
      return { lines, fontSize };
    }
  }
  return { problem: 'tooLong' };
}
