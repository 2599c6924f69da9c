import { MAX_FILE_BYTES, MEGABYTE } from '../../domain/files';
import { i18n } from '../../locales/i18n';
import { UserFacingError } from '../formatting/errors';

type FileProblem =
  | 'empty'
  | 'notDownloaded'
  | 'notUploaded'
  | 'unreadable'
  | 'unsupported'
  | 'damagedPdf'
  | 'noViewer'
  | 'cameraUnavailable';

export class FileError extends UserFacingError {
  constructor(readonly problem: FileProblem) {
    super(i18n.t(`files.problems.${problem}`));
  }
}

export class PermissionDeniedError extends UserFacingError {
  constructor(permission: 'camera' | 'photos') {
    super(i18n.t(`files.denied.${permission}`));
  }
}

export function checkFileSize(sizeBytes: number, maxBytes = MAX_FILE_BYTES): void {
  if (sizeBytes === 0) {
    throw new FileError('empty');
  }
  if (sizeBytes > maxBytes) {
    throw new UserFacingError(
      i18n.t('files.problems.tooLarge', {
        size: Math.ceil((sizeBytes / MEGABYTE) * 10) / 10,
        limit: Math.round(maxBytes / MEGABYTE),
      }),
    );
  }
}
