import type { ComponentType, Ref } from 'react';
import type { NamedFile } from '../../domain/files';

/** A private directory of files. `write` is atomic. */
export interface FileDirectory {
  /** Null when the file is absent or damaged. */
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
}

export interface FileStorage {
  open(name: string, encryptionKey: string): Promise<FileDirectory>;
}

export type DocumentKind = 'pdf' | 'image' | 'csv';

/** Each method resolves to null when the user cancels. */
export interface FilePicker {
  /** Rejects with a `UserFacingError` for a file above `maxBytes` (default: 25 MB). */
  pickDocument(kinds: readonly DocumentKind[], maxBytes?: number): Promise<NamedFile | null>;
  /** Rejects with a `PermissionDeniedError` when access to photos is denied. */
  pickPhoto(): Promise<NamedFile | null>;
}

export interface CameraHandle {
  /** Resolves to an upright JPEG. */
  takePhoto(): Promise<Uint8Array>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  onReady(): void;
  onError(error: unknown): void;
}

interface Camera {
  /** Asks on first use. Rejects with a `PermissionDeniedError`. */
  requestAccess(): Promise<void>;
  /** The viewfinder, which fills its parent. Render it inside `Suspense`. */
  View: ComponentType<CameraViewProps>;
}

/** The longer side of a stored photo. Small print on a photographed page stays legible. */
export const MAX_IMAGE_PIXELS = 2400;

export interface Images {
  /** An upright JPEG within `MAX_IMAGE_PIXELS`, without metadata. Rejects what is no image. */
  convertToJpeg(bytes: Uint8Array): Promise<Uint8Array>;
  /** A source for `Image` that writes nothing to disk. */
  createJpegUri(bytes: Uint8Array): Promise<string>;
}

/** Hands a file to the operating system. Resolves to false when the user cancelled. */
export interface FileOutput {
  print(file: NamedFile): Promise<boolean>;
  share(file: NamedFile): Promise<boolean>;
}

export type PdfFontName = 'regular' | 'bold';

/** What making a PDF needs, in the staff app and in the portal. */
export interface PdfServices {
  /** The TrueType file of DejaVu Sans. */
  loadPdfFont(name: PdfFontName): Promise<Uint8Array>;
  /** As lowercase hexadecimal. */
  calculateSha256(bytes: Uint8Array): Promise<string>;
}

export interface FileServices extends PdfServices {
  fileStorage: FileStorage;
  filePicker: FilePicker;
  camera: Camera;
  images: Images;
  fileOutput: FileOutput;
  openSystemSettings(): Promise<void>;
}
