import { buildGrade, buildThumbnail, buildThumbnailDetail } from '@/test';

import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import {
  addCachedGrade,
  addCachedThumbnail,
  listCachedThumbnails,
  removeCachedThumbnail,
} from './thumbnailCache';
import type { Thumbnail } from './types';

const older = buildThumbnail({ id: 'older', createdAt: '2027-01-02T00:00:00Z', styleId: 'food' });
const newer = buildThumbnail({
  id: 'newer',
  createdAt: '2027-01-09T00:00:00Z',
  platform: 'tiktok',
  source: 'uploaded',
  styleId: undefined,
});

function cacheList(
  filters: object,
  items: Thumbnail[],
  updatedAt = 1,
  nextCursor: string | null = null,
) {
  const page = { items, nextCursor, totalCount: items.length };
  const data = { pages: [page], pageParams: [''] };
  queryClient.setQueryData(queryKeys.thumbnails.list(filters), data, { updatedAt });
}

describe('listCachedThumbnails', () => {
  it('merges every cached list, newest first, without duplicates', () => {
    cacheList({ style: 'food' }, [older]);
    cacheList({}, [newer]);
    cacheList({ platform: 'tiktok' }, [newer]);

    expect(listCachedThumbnails(queryClient)).toEqual([newer, older]);
  });

  it('takes a thumbnail from the most recent response', () => {
    const graded = { ...older, latestGrade: { id: 'grade-1', overall: 85, letter: 'A' as const } };
    cacheList({}, [graded], 2);
    cacheList({ style: 'food' }, [older], 1);

    expect(listCachedThumbnails(queryClient)).toEqual([graded]);
  });

  it('omits a thumbnail that a newer list shows to be deleted', () => {
    cacheList({ platform: 'tiktok' }, [newer], 1);
    cacheList({}, [older], 2, 'page-2');

    expect(listCachedThumbnails(queryClient)).toEqual([older]);
  });

  it('keeps a thumbnail past the loaded pages of a newer list', () => {
    cacheList({ style: 'food' }, [older], 1);
    cacheList({}, [newer], 2, 'page-2');

    expect(listCachedThumbnails(queryClient)).toEqual([newer, older]);
  });

  it("keeps a thumbnail outside a newer list's filters", () => {
    cacheList({}, [newer, older], 1);
    cacheList({ style: 'food' }, [older], 2);

    expect(listCachedThumbnails(queryClient)).toEqual([newer, older]);
  });

  it.each([
    [{ platform: 'tiktok' }, ['newer']],
    [{ style: 'food' }, ['older']],
    [{ source: 'uploaded' }, ['newer']],
    [{ from: '2027-01-09T00:00:00.000Z' }, ['newer']],
    [{ to: '2027-01-02T00:00:00.000Z' }, ['older']],
    [{ platform: 'tiktok', source: 'generated' }, []],
  ] as const)('applies the filters %j', (filters, expectedIds) => {
    cacheList({}, [newer, older]);

    expect(listCachedThumbnails(queryClient, filters).map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('removeCachedThumbnail', () => {
  it('removes the thumbnail from every list', () => {
    cacheList({}, [newer, older]);
    cacheList({ style: 'food' }, [older]);

    removeCachedThumbnail(queryClient, 'older');

    expect(listCachedThumbnails(queryClient)).toEqual([newer]);
  });

  it('keeps the thumbnails that only a newer list holds', () => {
    cacheList({}, [older], 1);
    cacheList({ platform: 'tiktok' }, [newer], 2);

    removeCachedThumbnail(queryClient, 'older');

    expect(listCachedThumbnails(queryClient)).toEqual([newer]);
  });

  it('removes its cached grades', () => {
    const grade = buildGrade();
    const detail = buildThumbnailDetail({ id: 'older', grades: [grade] });
    queryClient.setQueryData(queryKeys.thumbnails.detail('older'), detail);
    queryClient.setQueryData(queryKeys.grades.detail(grade.id), grade);

    removeCachedThumbnail(queryClient, 'older');

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });
});

describe('addCachedThumbnail', () => {
  it.each([
    ['prepends it to a matching list', {}, [older], [newer, older]],
    ['skips a list whose filters exclude it', { style: 'food' }, [older], [older]],
    ['skips a list that already has it', {}, [newer, older], [newer, older]],
  ])('%s', (_name, filters, items, expectedItems) => {
    cacheList(filters, items);

    addCachedThumbnail(queryClient, newer);

    expect(queryClient.getQueryData(queryKeys.thumbnails.list(filters))).toMatchObject({
      pages: [{ items: expectedItems, totalCount: expectedItems.length }],
    });
  });
});

describe('addCachedGrade', () => {
  const grade = buildGrade({ thumbnailId: older.id });

  it("sets the listed thumbnail's latest grade", () => {
    cacheList({}, [newer, older]);

    addCachedGrade(queryClient, grade);

    const gradeIds = listCachedThumbnails(queryClient).map(({ latestGrade }) => latestGrade?.id);
    expect(gradeIds).toEqual([undefined, grade.id]);
  });

  it('does not repeat a grade that the history already has', () => {
    const queryKey = queryKeys.thumbnails.detail(older.id);
    queryClient.setQueryData(queryKey, buildThumbnailDetail({ ...older, grades: [grade] }));

    addCachedGrade(queryClient, grade);

    expect(queryClient.getQueryData(queryKey)).toMatchObject({ grades: [grade] });
  });
});
