import type { TFunction } from 'i18next';
import { ApiError } from '../api/client';

/** An error whose message is already in the user's words. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

export function describeErrorCode(t: TFunction, code: string): string {
  return t([`errors.${code}`, 'errors.unknown']);
}

export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (error instanceof ApiError) {
    return describeErrorCode(t, error.code);
  }
  const isDiskFull = /disk is full|ENOSPC/i.test(String(error));
  return t(isDiskFull ? 'errors.device_storage' : 'errors.unknown');
}
