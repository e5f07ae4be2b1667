import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useConfig } from '@/api/config';
import { dismissGeneration } from '@/api/generations';
import type { GenerateRequest } from '@/api/types';
import { AIFailureActions } from '@/components/ai/AIFailureActions';
import { AIFailureMessage } from '@/components/ai/AIFailureMessage';
import { ProgressChecklist } from '@/components/ai/ProgressChecklist';
import { ThumbnailFrame } from '@/components/thumbnail';
import { Screen, Text, useIsLargeText } from '@/components/ui';
import type { Generation } from '@/hooks/useGeneration';
import { getStepLabels } from '@/lib/generationStages';
import { spacing } from '@/theme';

const FRAME_HEIGHT_FRACTION = 0.3;
const TOP_PADDING_FRACTION = 0.03;
const ROTATION_DEGREES = 1.5;

interface GenerationStatusScreenProps {
  generation: Generation;
  request: GenerateRequest;
  /** Returns to the form after a failure. */
  onEdit: () => void;
}

/** A running generation's progress, or its failure. */
export function GenerationStatusScreen({
  generation: { failure, stepIndex, retry },
  request,
  onEdit,
}: GenerationStatusScreenProps): ReactElement {
  const { height } = useWindowDimensions();
  // At a large text size, the frame would push the message out of view.
  const isFrameHidden = useIsLargeText() && failure !== undefined;
  const platform = useConfig().data?.platforms.find(({ id }) => id === request.platform);

  function editRequest(): void {
    // The user has acted on this failure, so Home need not report it again.
    if (failure?.thumbnailId) {
      void dismissGeneration(failure.thumbnailId);
    }
    onEdit();
  }

  return (
    <Screen
      header="close"
      title="New thumbnail"
      contentStyle={[styles.content, { paddingTop: height * TOP_PADDING_FRACTION }]}
      footer={
        failure && (
          <AIFailureActions
            failure={failure}
            editLabel={failure.isRetryable ? 'Edit details' : 'Change title or style'}
            onEdit={editRequest}
            onRetry={retry}
          />
        )
      }
    >
      {!isFrameHidden && (
        <ThumbnailFrame
          decorated
          aspectRatio={platform && platform.width / platform.height}
          maxHeight={height * FRAME_HEIGHT_FRACTION}
          placeholder={failure ? 'empty' : 'loading'}
          rotation={failure ? ROTATION_DEGREES : -ROTATION_DEGREES}
          caption={request.title}
        />
      )}
      {failure ? (
        <AIFailureMessage quota="generations" failure={failure} />
      ) : (
        <>
          <ProgressChecklist steps={getStepLabels(stepIndex)} activeIndex={stepIndex} />
          <Text variant="bodySmall" color="textSecondary" align="center" style={styles.note}>
            {"You can leave this screen. We'll put it in your gallery when it's ready."}
          </Text>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl },
  note: { alignSelf: 'center', maxWidth: 290 },
});
