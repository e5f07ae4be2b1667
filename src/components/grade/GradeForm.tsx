import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import type { Config, ThumbnailDetail } from '@/api/types';
import { PlatformPicker } from '@/components/platform/PlatformPicker';
import { ThumbnailFrame } from '@/components/thumbnail';
import { CountedTextField, Screen } from '@/components/ui';
import { ImageSlot } from '@/components/upload/ImageSlot';
import { SelectionImage } from '@/components/upload/SelectionImage';
import { SubmissionScreen } from '@/components/upload/SubmissionScreen';
import { SubmitFooter } from '@/components/upload/SubmitFooter';
import { useImageChooser } from '@/components/upload/useImageChooser';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { getSelectionAspectRatio } from '@/lib/imageSelection';

import { useGradeForm } from './useGradeForm';

export const GRADE_TITLE = 'Grade a thumbnail';

const STEPS = ['Got your image', 'Sending it to the AI', 'Scoring six criteria'] as const;
const EMPTY_SLOT_ASPECT_RATIO = 16 / 9;
/** A taller image is letterboxed, so that the fields below it stay in view. */
const MIN_SLOT_ASPECT_RATIO = 3 / 2;

interface GradeFormProps {
  config: Config;
  initialThumbnail?: ThumbnailDetail;
  startsImmediately: boolean;
}

export function GradeForm({
  config,
  initialThumbnail,
  startsImmediately,
}: GradeFormProps): ReactElement {
  const { control, hasTypedText, slots, platform, setPlatform, request, submitForm } = useGradeForm(
    config,
    initialThumbnail,
  );
  const { openChooser, loadingIndex, chooserSheet } = useImageChooser(slots);
  const [selection] = slots.selections;
  const aspectRatio = selection ? getSelectionAspectRatio(selection) : EMPTY_SLOT_ASPECT_RATIO;

  const startGrading = useEffectEvent(() => {
    // Without the parameter, a restored route cannot spend a second grading.
    router.setParams({ start: undefined });
    submitForm();
  });
  useEffect(() => {
    if (startsImmediately) startGrading();
  }, [startsImmediately]);

  const isSubmitted =
    startsImmediately || slots.uploadProgress !== undefined || request.status !== 'idle';
  const { discardDialog } = useDiscardGuard(hasTypedText && request.status !== 'running');

  if (selection && isSubmitted) {
    return (
      <SubmissionScreen
        title={GRADE_TITLE}
        quota="gradings"
        steps={STEPS}
        editLabel="Change image"
        slots={slots}
        request={request}
      >
        <ThumbnailFrame aspectRatio={aspectRatio} decorated rotation={-1.5}>
          <SelectionImage selection={selection} />
        </ThumbnailFrame>
        {discardDialog}
      </SubmissionScreen>
    );
  }

  return (
    <Screen
      title={GRADE_TITLE}
      footer={
        <SubmitFooter
          quota="gradings"
          label="Grade"
          icon="ribbon-outline"
          slots={slots}
          onSubmit={submitForm}
        />
      }
    >
      <ImageSlot
        label="Thumbnail"
        selection={selection}
        aspectRatio={Math.max(aspectRatio, MIN_SLOT_ASPECT_RATIO)}
        isLoading={loadingIndex !== undefined}
        onPress={() => openChooser(0)}
      />
      <PlatformPicker value={platform} onChange={setPlatform} />
      {selection && !selection.thumbnail && (
        <CountedTextField
          optional
          control={control}
          name="title"
          label="Video title"
          placeholder="The title it will appear with"
          returnKeyType="done"
          characterLimit={config.limits.titleLength}
        />
      )}
      <CountedTextField
        optional
        control={control}
        name="brandNote"
        label="Brand note"
        placeholder="Yellow text, my face on the left…"
        hint="Without a note, brand consistency scores how well the image holds together on its own."
        multiline
        characterLimit={config.limits.brandNoteLength}
      />
      {chooserSheet}
      {discardDialog}
    </Screen>
  );
}
