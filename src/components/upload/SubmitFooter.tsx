import type { ReactElement } from 'react';

import { describeError } from '@/api/errors';
import { QuotaButton } from '@/components/ai/QuotaButton';
import { QuotaCaption } from '@/components/ai/QuotaCaption';
import { Notice, type IconName } from '@/components/ui';
import type { ImageSlots } from '@/hooks/useImageSlots';
import type { QuotaName } from '@/lib/quota';

interface SubmitFooterProps {
  quota: QuotaName;
  label: string;
  icon: IconName;
  slots: ImageSlots;
  onSubmit: () => void;
}

/** The submit button of a form with image slots. After a failed upload it explains and offers Retry. */
export function SubmitFooter({ slots, onSubmit, ...buttonProps }: SubmitFooterProps): ReactElement {
  const failure = slots.uploadError && describeError(slots.uploadError);
  const canRetry = failure?.isRetryable === true;

  return (
    <>
      {failure && (
        <Notice
          tone="error"
          title={canRetry ? "The upload didn't finish" : failure.title}
          message={`${failure.message} Nothing was charged.`}
        />
      )}
      {canRetry && <QuotaCaption quota={buttonProps.quota} />}
      <QuotaButton
        {...buttonProps}
        {...(canRetry && { label: 'Retry upload', icon: 'refresh', showCount: false })}
        disabled={slots.selections.includes(undefined)}
        onPress={onSubmit}
      />
    </>
  );
}
