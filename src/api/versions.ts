import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestApi } from './client';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { addCachedThumbnail } from './thumbnailCache';
import type { Thumbnail, VersionRequest } from './types';

interface VersionVariables extends VersionRequest {
  thumbnailId: string;
}

/** Draws another headline on a thumbnail's background, as a new thumbnail. It uses no quota. */
export function useCreateVersion(): UseMutationResult<Thumbnail, Error, VersionVariables> {
  return useMutation({
    mutationFn: ({ thumbnailId, ...body }) =>
      requestApi((api) =>
        api.POST('/thumbnails/{id}/versions', { params: { path: { id: thumbnailId } }, body }),
      ),
    onSuccess: (thumbnail) => addCachedThumbnail(queryClient, thumbnail),
    // After a lost response the version may exist, so the lists refresh on failure too.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.thumbnails.lists }),
  });
}
