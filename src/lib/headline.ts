import { describeError } from '@/api/errors';

/** Returns the text that the user sees when a new version of a thumbnail cannot be created. */
export function describeVersionError(error: unknown): string {
  const { code, title, message } = describeError(error);
  return code === 'conflict'
    ? 'This picture has used all of its free edits. Regenerate it to start afresh.'
    : `${title}. ${message}`;
}
