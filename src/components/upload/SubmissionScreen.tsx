import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AIFailureActions } from '@/components/ai/AIFailureActions';
import { AIFailureMessage } from '@/components/ai/AIFailureMessage';
import { ProgressChecklist } from '@/components/ai/ProgressChecklist';
import { Button, Card, Screen, Text, useIsLargeText } from '@/components/ui';
import type { AIRequest } from '@/hooks/useAIRequest';
import type { ImageSlots } from '@/hooks/useImageSlots';
import type { QuotaName } from '@/lib/quota';
import { spacing } from '@/theme';

import { UploadProgress } from './UploadProgress';

interface SubmissionScreenProps {
  title: string;
  quota: QuotaName;
  /** The labels of three steps: received, queued and grading. */
  steps: readonly [string, string, string];
  editLabel: string;
  slots: ImageSlots;
  request: Pick<AIRequest<unknown>, 'stage' | 'failure' | 'retry' | 'reset'>;
  /** The submitted images. */
  children: ReactNode;
}

/** Shows a submitted grading or comparison: its upload, then its progress or its failure. */
export function SubmissionScreen({
  title,
  quota,
  steps,
  editLabel,
  slots,
  request,
  children,
}: SubmissionScreenProps): ReactElement {
  const { failure } = request;
  // At a large text size, the images would push the status out of view.
  const isStatusFirst = useIsLargeText();
  let status: ReactNode;
  let footer: ReactNode;

  if (slots.uploadProgress !== undefined) {
    status = (
      <Card>
        <UploadProgress fraction={slots.uploadProgress} />
      </Card>
    );
    footer = <Button variant="secondary" label="Cancel upload" onPress={slots.cancelUpload} />;
  } else if (failure) {
    status = <AIFailureMessage quota={quota} failure={failure} />;
    footer = (
      <AIFailureActions
        failure={failure}
        editLabel={editLabel}
        onEdit={request.reset}
        onRetry={request.retry}
      />
    );
  } else {
    status = (
      <>
        <ProgressChecklist steps={steps} activeIndex={request.stage === 'queued' ? 1 : 2} />
        <Text variant="bodySmall" color="textSecondary" align="center">
          You can leave this screen. The result will be waiting in your gallery.
        </Text>
      </>
    );
  }

  return (
    <Screen title={title} footer={footer} contentStyle={styles.content}>
      {isStatusFirst && status}
      {children}
      {!isStatusFirst && status}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, paddingTop: spacing.xxl },
});
