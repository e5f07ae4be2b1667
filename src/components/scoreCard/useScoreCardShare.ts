import { useMutation } from '@tanstack/react-query';
import { useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { showToast } from '@/components/ui';
import { useDevice } from '@/device';

export const SCORE_CARD_PIXEL_WIDTH = 1080;

type ImageStatus = 'loading' | 'displayed' | 'failed';

export interface ScoreCardShare {
  imageStatus: ImageStatus;
  /** Whether a share is running or waiting for the image. */
  isSharing: boolean;
  /** Changes when the image must load again; use it as the card's `key`. */
  attemptIndex: number;
  shareCard: () => void;
  onImageDisplay: () => void;
  onImageError: () => void;
}

/** Captures the card and opens the share sheet: once its image is displayed, and on each `shareCard`. */
export function useScoreCardShare(
  cardRef: RefObject<View | null>,
  fileName: string,
): ScoreCardShare {
  const device = useDevice();
  const [imageStatus, setImageStatus] = useState<ImageStatus>('loading');
  const [attemptIndex, setAttemptIndex] = useState(0);

  const capture = useMutation({
    mutationFn: async () => {
      if (!cardRef.current) return;
      const options = { fileName, pixelWidth: SCORE_CARD_PIXEL_WIDTH };
      await device.shareFile(await device.captureView(cardRef.current, options));
    },
    onError: () => showToast("Couldn't share your score card. Try again.", 'error'),
  });

  function shareCard(): void {
    if (imageStatus === 'displayed') {
      capture.mutate();
    } else {
      setImageStatus('loading');
      setAttemptIndex(attemptIndex + 1);
    }
  }

  function onImageDisplay(): void {
    // The image is displayed again after a layout change or a return from the background.
    if (imageStatus === 'displayed') return;
    setImageStatus('displayed');
    capture.mutate();
  }

  return {
    imageStatus,
    isSharing: imageStatus === 'loading' || capture.isPending,
    attemptIndex,
    shareCard,
    onImageDisplay,
    onImageError: () => setImageStatus('failed'),
  };
}
