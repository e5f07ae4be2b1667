import { getErrorCode } from './errors';

/** Handles a deletion's rejection. After a lost response or another device's deletion, 404 is success. */
export function ignoreNotFound(error: unknown): void {
  if (getErrorCode(error) !== 'not_found') throw error;
}
