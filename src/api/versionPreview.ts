import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { requestApi } from './client';
import { queryKeys } from './queryKeys';
import type { VersionPreview, VersionRequest } from './types';

/**
 * Has the server draw the version that `body` describes. The previous preview is the placeholder
 * while the next one loads, and also when `body` is undefined.
 */
export function useVersionPreview(
  thumbnailId: string,
  body: VersionRequest | undefined,
): UseQueryResult<VersionPreview> {
  const params = { path: { id: thumbnailId } };
  return useQuery({
    queryKey: queryKeys.versionPreviews.detail(thumbnailId, body),
    queryFn: body
      ? ({ signal }): Promise<VersionPreview> =>
          requestApi((api) => api.POST('/thumbnails/{id}/versions/preview', { params, body }), {
            signal,
          })
      : skipToken,
    placeholderData: keepPreviousData,
    // Each pause in typing fetches an image, and a change of plan would outdate its watermark.
    gcTime: 0,
  });
}
