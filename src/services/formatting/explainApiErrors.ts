import { ApiError, type ApiErrorCode } from '../api/client';
import { UserFacingError } from './errors';

/** Replaces the general text of an error code with one that fits `request`. */
export async function explainApiErrors<Result>(
  request: Promise<Result>,
  messages: Partial<Record<ApiErrorCode, string>>,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    const message = error instanceof ApiError && messages[error.code];
    throw message ? new UserFacingError(message) : error;
  }
}
