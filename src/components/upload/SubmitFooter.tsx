import type { ReactElement } from 'react';

import { describeError } from '@/api/errors';
import { QuotaButton } from '@/components/ai/QuotaButton';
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

  return (
    <>
      {failure && (
        <Notice
          tone="error"
          title={failure.isRetryable ? "The upload didn't finish" : failure.title}
          message={`${failure.message} Nothing was charged.`}
        />
      )}
      <QuotaButton
        {...buttonProps}
        {...(failure?.isRetryable && { label: 'Retry', icon: 'refresh' })}
        disabled={slots.selections.includes(undefined)}
        onPress={onSubmit}
      />
    </>
  );
}
