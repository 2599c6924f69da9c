import { transliterateText } from '../../../domain/billing/codes';
import type { ClaimPerson, PostalAddress } from '../../../domain/billing/types';

/** Positions are in points from the top left of a Letter page; a text's `y` is its baseline. */
export type Shape =
  | { type: 'line'; x: number; y: number; width: number; height: number; style: LineStyle }
  | { type: 'box' | 'shade'; x: number; y: number; width: number; height: number }
  | { type: 'label'; x: number; y: number; text: string; size: number; style: LabelStyle };
type LineStyle = 'thin' | 'thick' | 'dashed';
type LabelStyle = 'regular' | 'bold' | 'vertical';

/** Typed data. */
export interface Entry {
  x: number;
  y: number;
  text: string;
  /** The field's width in characters. Longer text is set smaller, so that no identifier is cut. */
  width?: number;
}

export interface ClaimLayout {
  /** The printed form, the same on every page. Its wording is fixed, so it is not translated. */
  artwork: Shape[];
  dataSize: number;
  pages: Entry[][];
}

export const COLUMN_WIDTH = 7.2;
export const LINE_HEIGHT = 12;
const LABEL_SIZE = 5.5;

export function buildRule(x: number, y: number, width: number, style: LineStyle = 'thin'): Shape {
  return { type: 'line', x, y, width, height: 0, style };
}

export function buildUpright(
  x: number,
  y: number,
  height: number,
  style: LineStyle = 'thin',
): Shape {
  return { type: 'line', x, y, width: 0, height, style };
}

/** Each line break in `text` continues below. */
export function buildLabel(
  x: number,
  y: number,
  text: string,
  size = LABEL_SIZE,
  style: LabelStyle = 'regular',
): Shape {
  return { type: 'label', x, y, text, size, style };
}

export function splitPages<Item>(items: readonly Item[], pageSize: number): Item[][] {
  return Array.from({ length: Math.max(1, Math.ceil(items.length / pageSize)) }, (_, index) =>
    items.slice(index * pageSize, (index + 1) * pageSize),
  );
}

/** Upper-case ASCII, cut to the field's width. */
export function fitText(text: string | null | undefined, maxLength: number): string {
  return transliterateText(text).slice(0, maxLength);
}

export function formatPersonName(person: ClaimPerson | null | undefined): string {
  return [person?.lastName, person?.firstName].filter(Boolean).join(', ');
}

export function formatCityLine(
  address: PostalAddress | null | undefined,
  maxLength: number,
): string {
  const ending = [address?.state, address?.postalCode].filter(Boolean).join(' ');
  return `${fitText(address?.city, maxLength - ending.length - 1)} ${ending}`;
}

/** Right-aligns the dollars in six columns, the last a space in place of the decimal point. */
export function formatFormAmount(cents: number): string {
  const [dollars, fraction] = (cents / 100).toFixed(2).split('.');
  return dollars.padStart(5).padEnd(6) + fraction;
}

export const FREQUENCY_CODES = { original: '1', replacement: '7', void: '8' } as const;
