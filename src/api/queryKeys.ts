/** Every query key. Keys nest, so invalidating `thumbnails.all` covers the lists and the details. */
export const queryKeys = {
  config: ['config'],
  me: ['me'],
  usage: ['usage'],
  billing: ['billing'],
  generations: ['generations'],
  thumbnails: {
    all: ['thumbnails'],
    lists: ['thumbnails', 'list'],
    list: (filters: object) => ['thumbnails', 'list', filters] as const,
    detail: (id: string) => ['thumbnails', 'detail', id] as const,
  },
  versionPreviews: {
    all: ['versionPreviews'],
    detail: (thumbnailId: string, request?: object) =>
      ['versionPreviews', thumbnailId, request] as const,
  },
  grades: {
    all: ['grades'],
    detail: (id: string) => ['grades', id] as const,
  },
  comparisons: {
    all: ['comparisons'],
    detail: (id: string) => ['comparisons', id] as const,
  },
  analytics: ['analytics'],
  profiles: ['profiles'],
  elements: ['elements'],
} as const;
