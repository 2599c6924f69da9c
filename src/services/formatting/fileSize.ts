import type { TFunction } from 'i18next';
import { MEGABYTE } from '../../domain/files';
import { roundTo } from '../../domain/units';

export function formatFileSize(t: TFunction, sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? t('files.kilobytes', { size: Math.ceil(sizeBytes / 1024) })
    : t('files.megabytes', { size: roundTo(sizeBytes / MEGABYTE, 1) });
}
