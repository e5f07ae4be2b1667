import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/network';
import { Button, ButtonRow } from '@/components/ui';
import type { AIFailure } from '@/lib/aiFailure';

interface AIFailureActionsProps {
  failure: AIFailure;
  /** Names the way back to the form, such as "Change title or style". */
  editLabel: string;
  onEdit: () => void;
  onRetry: () => void;
}

/** The footer of a failed AI action. It offers a retry only if the same request can succeed. */
export function AIFailureActions({
  failure,
  editLabel,
  onEdit,
  onRetry,
}: AIFailureActionsProps): ReactElement {
  const isOnline = useIsOnline();

  if (!failure.isRetryable) {
    return <Button label={editLabel} onPress={onEdit} />;
  }
  return (
    <ButtonRow>
      <Button variant="secondary" label={editLabel} onPress={onEdit} />
      <Button label="Try again" icon="refresh" disabled={!isOnline} onPress={onRetry} />
    </ButtonRow>
  );
}
