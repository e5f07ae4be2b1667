const MAX_SLUG_LENGTH = 40;
const ID_PREFIX_LENGTH = 8;

/** Returns an ASCII file name that starts with `title` and is unique to `id`. */
export function createFileName(title: string | undefined, id: string, extension: string): string {
  const unaccentedTitle = (title ?? '').normalize('NFD').replace(/\p{Mark}/gu, '');
  const words = unaccentedTitle
    .toLowerCase()
    .slice(0, MAX_SLUG_LENGTH)
    .match(/[a-z0-9]+/g);
  return `${words?.join('-') ?? 'thumbnail'}-${id.slice(0, ID_PREFIX_LENGTH)}.${extension}`;
}
