import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui';
import { useDevice, type PhotoPermission } from '@/device';

const TEXTS: Record<PhotoPermission, { title: string; message: string }> = {
  read: {
    title: 'Allow access to Photos',
    message:
      'Thumbstamp needs access to open the image you pick, and uploads only that one. You can turn it on in Settings.',
  },
  add: {
    title: 'Allow saving to Photos',
    message:
      "Thumbstamp needs permission to add this image to your library. It won't see your other photos. You can turn it on in Settings.",
  },
};

interface PhotoPermissionDialogProps {
  permission: PhotoPermission;
  visible: boolean;
  onClose: () => void;
}

/** Explains a denied photo library permission and offers to open Settings. */
export function PhotoPermissionDialog({
  permission,
  visible,
  onClose,
}: PhotoPermissionDialogProps): ReactElement {
  const device = useDevice();

  function handleConfirm(): void {
    onClose();
    void device.openSettings();
  }

  return (
    <ConfirmDialog
      {...TEXTS[permission]}
      visible={visible}
      confirmLabel="Open Settings"
      cancelLabel="Not now"
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
