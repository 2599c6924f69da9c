import { JPEG_TYPE, PDF_TYPE, type NamedFile } from '../../domain/files';
import type { Images } from '../platform/fileServices';
import { FileError } from './errors';

/** A PDF's header can follow up to 1,024 other bytes. */
const PDF_HEADER_RANGE = 1024 + '%PDF-'.length;

/** Keeps a PDF as it is and converts a picture to JPEG. The content decides, not the name. */
export async function prepareAttachment(images: Images, file: NamedFile): Promise<NamedFile> {
  const name = file.name.replace(/\.\w{2,4}$/, '');
  if (String.fromCharCode(...file.bytes.subarray(0, PDF_HEADER_RANGE)).includes('%PDF-')) {
    return { name, contentType: PDF_TYPE, bytes: file.bytes };
  }
  try {
    return { name, contentType: JPEG_TYPE, bytes: await images.convertToJpeg(file.bytes) };
  } catch {
    throw new FileError('unsupported');
  }
}
