import type { ReactElement } from 'react';

import { describeError } from '@/api/errors';
import { navigateBack } from '@/lib/navigateBack';

import { Button } from './Button';
import { StatusCard } from './StatusCard';
import { useAnnouncement } from './useAnnouncement';

interface ErrorCardProps {
  error: unknown;
  onRetry?: () => void;
  retrying?: boolean;
}

/** Explains a failed request and offers Retry, or a way back if the resource no longer exists. */
export function ErrorCard({ error, onRetry, retrying = false }: ErrorCardProps): ReactElement {
  const { code, title, message } = describeError(error);
  useAnnouncement(`${title}. ${message}`);

  return (
    <StatusCard
      icon={code === 'network' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={title}
      message={message}
    >
      {code === 'not_found' && (
        <Button variant="secondary" label="Go back" onPress={navigateBack} />
      )}
      {onRetry && code !== 'not_found' && (
        <Button
          variant="secondary"
          icon="refresh"
          label="Retry"
          loading={retrying}
          onPress={onRetry}
        />
      )}
    </StatusCard>
  );
}
