import type { ReactElement } from 'react';

import { describeError, getErrorCode, type ErrorDescription } from '@/api/errors';
import { useIsOnline } from '@/api/network';
import { Button, FieldError, Text } from '@/components/ui';

interface SaveFooterProps {
  label: string;
  isSaving: boolean;
  error: unknown;
  /** Replaces the general text of an error code. */
  errorMessages?: Partial<Record<ErrorDescription['code'], string>>;
  onSave: () => void;
}

export function SaveFooter({
  label,
  isSaving,
  error,
  errorMessages,
  onSave,
}: SaveFooterProps): ReactElement {
  const isOnline = useIsOnline();
  const { title, message } = describeError(error);
  const errorMessage = errorMessages?.[getErrorCode(error)] ?? `${title}. ${message}`;

  return (
    <>
      {!isOnline && (
        <Text variant="caption" color="textSecondary" align="center">
          Connect to the internet to save.
        </Text>
      )}
      {isOnline && error ? <FieldError message={`Not saved. ${errorMessage}`} /> : null}
      <Button label={label} loading={isSaving} disabled={!isOnline} onPress={onSave} />
    </>
  );
}
