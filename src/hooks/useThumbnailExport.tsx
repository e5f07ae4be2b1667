import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getErrorCode } from '@/api/errors';
import type { Thumbnail } from '@/api/types';
import { showToast } from '@/components/ui';
import { PhotoPermissionDialog } from '@/components/upload/PhotoPermissionDialog';
import { PermissionDeniedError, useDevice } from '@/device';
import { downloadThumbnail } from '@/services/downloadThumbnail';

export interface ThumbnailExport {
  saveThumbnail: (thumbnail: Thumbnail) => void;
  shareThumbnail: (thumbnail: Thumbnail) => void;
  isSaving: boolean;
  isSharing: boolean;
  /** Render it anywhere in the screen. */
  permissionDialog: ReactElement;
}

/** Saves a thumbnail to Photos or shares it, and shows the outcome. */
export function useThumbnailExport(): ThumbnailExport {
  const device = useDevice();

  const save = useMutation({
    mutationFn: async (thumbnail: Thumbnail) =>
      device.saveToPhotos(await downloadThumbnail(device, thumbnail)),
    onSuccess: () => showToast('Saved to Photos'),
    onError: (error) =>
      showExportError(error, "Couldn't save to Photos. Check your free space and try again."),
  });

  const share = useMutation({
    mutationFn: async (thumbnail: Thumbnail) =>
      device.shareFile(await downloadThumbnail(device, thumbnail)),
    onError: (error) => showExportError(error, "Couldn't open the share sheet. Try again."),
  });

  return {
    saveThumbnail: save.mutate,
    shareThumbnail: share.mutate,
    isSaving: save.isPending,
    isSharing: share.isPending,
    permissionDialog: (
      <PhotoPermissionDialog
        permission="add"
        visible={save.error instanceof PermissionDeniedError}
        onClose={save.reset}
      />
    ),
  };
}

function showExportError(error: Error, deviceFailureMessage: string): void {
  if (error instanceof PermissionDeniedError) return;
  showToast(
    getErrorCode(error) === 'network'
      ? "Couldn't download the image. Check your connection and try again."
      : deviceFailureMessage,
    'error',
  );
}
