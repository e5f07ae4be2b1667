import type { ReactElement } from 'react';

import { describeError } from '@/api/errors';
import { Notice } from '@/components/ui';

interface SendCodeErrorProps {
  error: unknown;
  onRetry: () => void;
  /** Offered at the rate limit, when an earlier code may still be valid. */
  onEnterCode?: () => void;
}

export function SendCodeError({ error, onRetry, onEnterCode }: SendCodeErrorProps): ReactElement {
  const { code, title, message } = describeError(error);

  if (code === 'rate_limited') {
    return (
      <Notice
        tone="error"
        title="Too many codes requested"
        message="Use the latest one we sent, or try again in an hour."
        actionLabel="Enter my code"
        onAction={onEnterCode}
      />
    );
  }
  return (
    <Notice tone="error" title={title} message={message} actionLabel="Retry" onAction={onRetry} />
  );
}
