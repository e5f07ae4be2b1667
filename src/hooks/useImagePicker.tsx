import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { showToast } from '@/components/ui';
import { PhotoPermissionDialog } from '@/components/upload/PhotoPermissionDialog';
import { PermissionDeniedError, useDevice, type PickedImage } from '@/device';

export interface ImagePicker {
  /** Resolves to null after a cancellation or a failure, which the hook shows itself. */
  pickImage: () => Promise<PickedImage | null>;
  isPicking: boolean;
  /** Render it anywhere in the screen. */
  permissionDialog: ReactElement;
}

/** Picks a photo library image of at most `maxDimension` pixels a side. */
export function useImagePicker(maxDimension: number): ImagePicker {
  const device = useDevice();
  const pick = useMutation({
    mutationFn: () => device.pickImage(maxDimension),
    onError: (error) => {
      if (error instanceof PermissionDeniedError) return;
      showToast("That image is damaged or in a format we can't read. Choose another.", 'error');
    },
  });

  return {
    pickImage: () => pick.mutateAsync().catch(() => null),
    isPicking: pick.isPending,
    permissionDialog: (
      <PhotoPermissionDialog
        permission="read"
        visible={pick.error instanceof PermissionDeniedError}
        onClose={pick.reset}
      />
    ),
  };
}
