import { useState, type ReactElement } from 'react';

import { useImagePicker } from '@/hooks/useImagePicker';
import type { ImageSlots } from '@/hooks/useImageSlots';

import { ImageChooserSheet } from './ImageChooserSheet';

/** The long side, in pixels, at which the server stores and grades an upload. */
const MAX_UPLOAD_DIMENSION = 1280;

export interface ImageChooser {
  openChooser: (slotIndex: number) => void;
  /** The slot whose picked image is being converted. */
  loadingIndex: number | undefined;
  /** Render it anywhere in the screen. */
  chooserSheet: ReactElement;
}

/** Fills `slots` from the photo library or the gallery. */
export function useImageChooser({ selections, selectImage }: ImageSlots): ImageChooser {
  const { pickImage, isPicking, permissionDialog } = useImagePicker(MAX_UPLOAD_DIMENSION);
  const [slotIndex, setSlotIndex] = useState(0);
  const [status, setStatus] = useState<'closed' | 'open' | 'closingForPicker'>('closed');

  function openChooser(index: number): void {
    setSlotIndex(index);
    setStatus('open');
  }

  // iOS can present the system picker only after the sheet has left the screen.
  async function handleDismiss(): Promise<void> {
    if (status !== 'closingForPicker') return;
    setStatus('closed');
    const image = await pickImage();
    if (image) selectImage(slotIndex, { image });
  }

  const chooserSheet = (
    <>
      <ImageChooserSheet
        visible={status === 'open'}
        excludedId={selections.find((_, index) => index !== slotIndex)?.thumbnail?.id}
        onSelectThumbnail={(thumbnail) => {
          selectImage(slotIndex, { thumbnail });
          setStatus('closed');
        }}
        onSelectPhotos={() => setStatus('closingForPicker')}
        onClose={() => setStatus('closed')}
        onDismiss={() => void handleDismiss()}
      />
      {permissionDialog}
    </>
  );

  return { openChooser, loadingIndex: isPicking ? slotIndex : undefined, chooserSheet };
}
