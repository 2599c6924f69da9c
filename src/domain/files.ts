import type { Field } from './fields/definition';
import { createId } from './ids';

export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 25 * MEGABYTE;
export const PDF_TYPE = 'application/pdf';
export const JPEG_TYPE = 'image/jpeg';
export const CSV_TYPE = 'text/csv';
const PDF_HEADER = '%PDF-';
const MAX_FILE_NAME_LENGTH = 60;

/**
 * The field options of a path that holds a file id, or an array of them. Devices download such
 * files in the background, for records without a client and for active clients.
 */
export const FILE_REFERENCE = { type: 'reference', collection: 'files' } as const;

export interface NamedFile {
  /** With its extension. */
  name: string;
  contentType: string;
  bytes: Uint8Array;
}

export interface NewFile extends NamedFile {
  id: string;
  /** The client whose chart holds the file. Null for a practice's file, such as a template. */
  clientId: string | null;
}

export function buildNewFile(file: NamedFile, clientId: string | null): NewFile {
  return { ...file, id: createId(), clientId };
}

export function isFileReference(field: Field): boolean {
  return field.type === 'reference' && field.collection === FILE_REFERENCE.collection;
}

export function isPdfContent(bytes: Uint8Array): boolean {
  // Up to 1,024 other bytes can precede the header.
  return String.fromCharCode(...bytes.subarray(0, 1024 + PDF_HEADER.length)).includes(PDF_HEADER);
}

/** A name that every file system accepts, within 255 bytes of UTF-8. */
export function buildFileName(title: string, extension: string): string {
  const words = title.replace(/[\p{Cc}\s/\\:*?"<>|%#.]+/gu, ' ').trim();
  return `${Array.from(words).slice(0, MAX_FILE_NAME_LENGTH).join('').trim() || 'Pinard'}.${extension}`;
}

/** The bytes of the view alone; `bytes.buffer` can be larger. */
export function copyToArrayBuffer(bytes: Uint8Array): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}
