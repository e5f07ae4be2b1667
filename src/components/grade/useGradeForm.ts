import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { createGrade } from '@/api/grades';
import type { Config, GradeRequest, PlatformId, ThumbnailDetail } from '@/api/types';
import { useAIRequest, type AIRequest } from '@/hooks/useAIRequest';
import { useImageSlots, type ImageSlots } from '@/hooks/useImageSlots';
import { suggestPlatform } from '@/lib/imageSelection';
import { createOptionalTextSchema } from '@/lib/text';

export interface GradeFormValues {
  title: string;
  brandNote: string;
}

export interface GradeFormState {
  control: Control<GradeFormValues>;
  hasTypedText: boolean;
  slots: ImageSlots;
  platform: PlatformId;
  setPlatform: (platform: PlatformId) => void;
  request: AIRequest<GradeRequest>;
  /** Validates the text, uploads the image if the server lacks it, and starts the grading. */
  submitForm: () => void;
}

export function useGradeForm(config: Config, initialThumbnail?: ThumbnailDetail): GradeFormState {
  const latestGrade = initialThumbnail?.grades[0];
  const slots = useImageSlots([initialThumbnail]);
  const [selection] = slots.selections;
  const [chosenPlatform, setPlatform] = useState<PlatformId>();
  const isRegrade = selection?.thumbnail?.id === latestGrade?.thumbnailId;
  const platform =
    chosenPlatform ??
    (latestGrade && isRegrade
      ? latestGrade.platform
      : suggestPlatform(selection, config.platforms));

  const { control, formState, handleSubmit } = useForm<GradeFormValues>({
    mode: 'onChange',
    defaultValues: { title: '', brandNote: latestGrade?.brandNote ?? '' },
    resolver: zodResolver(
      z.object({
        // The title field is hidden once the selection is a stored thumbnail.
        title: selection?.thumbnail
          ? z.string()
          : createOptionalTextSchema({ maxLength: config.limits.titleLength }),
        brandNote: createOptionalTextSchema({ maxLength: config.limits.brandNoteLength }),
      }),
    ),
  });

  const request = useAIRequest({
    quota: 'gradings',
    send: createGrade,
    onSuccess: (grade) => router.replace(`/grades/${grade.id}`),
  });

  async function uploadAndGrade({ title, brandNote }: GradeFormValues): Promise<void> {
    const [thumbnail] = await slots.uploadSelections({ platform, ...(title && { title }) });
    if (!thumbnail) return;
    request.start({ thumbnailId: thumbnail.id, platform, ...(brandNote && { brandNote }) });
  }

  const submitForm = (): void => void handleSubmit(uploadAndGrade)();
  return {
    control,
    hasTypedText: formState.isDirty,
    slots,
    platform,
    setPlatform,
    request,
    submitForm,
  };
}
