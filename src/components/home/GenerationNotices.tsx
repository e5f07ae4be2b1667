import { router, useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ApiError } from '@/api/errors';
import {
  dismissGeneration,
  isPending,
  refreshGenerations,
  useUnfinishedGenerations,
} from '@/api/generations';
import { useIsOnline } from '@/api/network';
import type { UnfinishedGeneration } from '@/api/types';
import { ActiveMarker } from '@/components/ai/ProgressChecklist';
import { QuotaButton } from '@/components/ai/QuotaButton';
import { QuotaCaption } from '@/components/ai/QuotaCaption';
import { Button, ButtonRow, Card, FadeIn, Icon, ProgressBar, Text } from '@/components/ui';
import { useGeneration } from '@/hooks/useGeneration';
import { describeAIError, summarizeAIFailure, type AIFailure } from '@/lib/aiFailure';
import { createGenerateHref } from '@/lib/generateForm';
import { getStepIndex, getStepLabels } from '@/lib/generationStages';
import { colors, spacing } from '@/theme';

/** Older notices appear as newer ones are resolved. */
const MAX_NOTICE_COUNT = 3;

/** Reports the generations that are running, or that failed while the user was elsewhere. */
export function GenerationNotices(): ReactElement {
  const generations = useUnfinishedGenerations();
  useFocusEffect(refreshGenerations);

  return (
    <>
      {generations.slice(0, MAX_NOTICE_COUNT).map((generation) => (
        <FadeIn key={generation.idempotencyKey}>
          <GenerationNotice generation={generation} />
        </FadeIn>
      ))}
    </>
  );
}

function GenerationNotice({ generation }: { generation: UnfinishedGeneration }): ReactElement {
  const { request, idempotencyKey, stage, errorCode = 'ai_timeout' } = generation;
  const retry = useGeneration();

  if (isPending(generation) || retry.status === 'running') {
    const stepIndex = Math.max(retry.stepIndex, isPending(generation) ? getStepIndex(stage) : 0);
    return <RunningNotice title={request.title} stepIndex={stepIndex} />;
  }
  const storedError = new ApiError(errorCode, `generation ${idempotencyKey} failed`);
  return (
    <FailureNotice
      generation={generation}
      failure={
        retry.failure ?? { ...describeAIError('generations', storedError), isUncharged: true }
      }
      onRetry={() => retry.start(request, idempotencyKey)}
    />
  );
}

function RunningNotice({ title, stepIndex }: { title: string; stepIndex: number }): ReactElement {
  const steps = getStepLabels(stepIndex);
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={`${title}: ${steps[stepIndex]}`}
      style={styles.card}
    >
      <View style={styles.row}>
        <ActiveMarker />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {`${steps[stepIndex]}…`}
          </Text>
        </View>
      </View>
      <ProgressBar value={(stepIndex + 0.5) / steps.length} />
    </Card>
  );
}

interface FailureNoticeProps {
  generation: UnfinishedGeneration;
  failure: AIFailure;
  onRetry: () => void;
}

function FailureNotice({ generation, failure, onRetry }: FailureNoticeProps): ReactElement {
  const isOnline = useIsOnline();
  const { request, thumbnailId } = generation;

  function openForm(): void {
    void dismissGeneration(thumbnailId);
    router.navigate(createGenerateHref(request));
  }

  return (
    <Card style={[styles.card, styles.failureCard]}>
      <View accessible style={styles.row}>
        <Icon name="alert-circle" size={24} color="accent" />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={2}>
            {request.title}
          </Text>
          <Text variant="bodySmall">{summarizeAIFailure('generations', failure)}</Text>
        </View>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          label="Dismiss"
          disabled={!isOnline}
          onPress={() => dismissGeneration(thumbnailId)}
        />
        {failure.isRetryable ? (
          <QuotaButton
            quota="generations"
            variant="secondary"
            label="Retry"
            showCount={false}
            onPress={onRetry}
          />
        ) : (
          <Button variant="secondary" label="Edit" disabled={!isOnline} onPress={openForm} />
        )}
      </ButtonRow>
      <QuotaCaption quota="generations" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  failureCard: { backgroundColor: colors.accentSubtle },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
