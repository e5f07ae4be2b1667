import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { queryKeys } from '@/api/queryKeys';
import { addCachedThumbnail } from '@/api/thumbnailCache';
import type { PlatformId, Thumbnail } from '@/api/types';
import type { PickedImage } from '@/device';
import type { ImageSelection } from '@/lib/imageSelection';

import { useUpload } from './useUpload';

type Selections = readonly (ImageSelection | undefined)[];
type UploadFields = { platform: PlatformId; title?: string };

export interface ImageSlots {
  selections: Selections;
  selectImage: (index: number, selection: ImageSelection) => void;
  swapSlots: () => void;
  /**
   * Uploads the images that the server does not have yet, and returns every slot's thumbnail.
   * Returns an empty array after a failure or a cancellation; the selections are kept.
   */
  uploadSelections: (fields: UploadFields) => Promise<Thumbnail[]>;
  /** The fraction sent of all the images; undefined unless an upload is running. */
  uploadProgress: number | undefined;
  uploadError: Error | null;
  cancelUpload: () => void;
}

/** Holds the images of a grading or a comparison, one for each of `initialThumbnails`. */
export function useImageSlots(initialThumbnails: (Thumbnail | undefined)[]): ImageSlots {
  const queryClient = useQueryClient();
  const { upload, progress, error, reset } = useUpload<Thumbnail>('/images');
  const [selections, setSelections] = useState<Selections>(() =>
    initialThumbnails.map((thumbnail) => thumbnail && { thumbnail }),
  );
  const [position, setPosition] = useState<{ index: number; count: number }>();
  // A ref, because a second tap can arrive before the first one has rendered.
  const isUploading = useRef(false);

  function selectImage(slotIndex: number, selection: ImageSelection): void {
    reset();
    setSelections((current) =>
      current.map((item, index) => (index === slotIndex ? selection : item)),
    );
  }

  async function uploadImage(image: PickedImage, fields: UploadFields): Promise<Thumbnail> {
    const thumbnail = await upload({ file: image, fields });
    setSelections((current) =>
      current.map((item) => (item?.image === image ? { image, thumbnail } : item)),
    );
    addCachedThumbnail(queryClient, thumbnail);
    void queryClient.invalidateQueries({ queryKey: queryKeys.thumbnails.lists });
    return thumbnail;
  }

  async function uploadSelections(fields: UploadFields): Promise<Thumbnail[]> {
    if (isUploading.current) return [];
    isUploading.current = true;
    const filled = selections.filter((selection) => selection !== undefined);
    const pending: ImageSelection[] = filled.filter((selection) => !selection.thumbnail);
    const thumbnails: Thumbnail[] = [];
    try {
      for (const selection of filled) {
        if (selection.thumbnail) {
          thumbnails.push(selection.thumbnail);
        } else {
          setPosition({ index: pending.indexOf(selection), count: pending.length });
          thumbnails.push(await uploadImage(selection.image, fields));
        }
      }
      return thumbnails;
    } catch {
      // `uploadError` reports the failure.
      return [];
    } finally {
      isUploading.current = false;
      setPosition(undefined);
    }
  }

  return {
    selections,
    selectImage,
    swapSlots: () => setSelections((current) => [...current].reverse()),
    uploadSelections,
    uploadProgress: position && (position.index + progress) / position.count,
    uploadError: error,
    cancelUpload: reset,
  };
}
