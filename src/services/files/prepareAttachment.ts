import { JPEG_TYPE, PDF_TYPE, isPdfContent, type NamedFile } from '../../domain/files';
import type { Images } from '../platform/fileServices';
import { FileError } from './errors';

/** Keeps a PDF as it is and converts a picture to JPEG. The content decides, not the name. */
export async function prepareAttachment(images: Images, file: NamedFile): Promise<NamedFile> {
  const name = file.name.replace(/\.\w{2,4}$/, '');
  if (isPdfContent(file.bytes)) {
    return { name, contentType: PDF_TYPE, bytes: file.bytes };
  }
  try {
    return { name, contentType: JPEG_TYPE, bytes: await images.convertToJpeg(file.bytes) };
  } catch {
    throw new FileError('unsupported');
  }
}
