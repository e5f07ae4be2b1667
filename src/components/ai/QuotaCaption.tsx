import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/network';
import { Text } from '@/components/ui';
import { useQuota, type QuotaState } from '@/hooks/useQuota';
import { formatDate } from '@/lib/format';
import type { QuotaName } from '@/lib/quota';

const OFFLINE_REASONS: Record<QuotaName, string> = {
  generations: 'Generating needs a connection.',
  gradings: 'Grading needs a connection.',
  comparisons: 'Comparing needs a connection.',
};

/** Says why a QuotaButton is unavailable; renders nothing while it is available. */
export function QuotaCaption({ quota }: { quota: QuotaName }): ReactElement | null {
  const isOnline = useIsOnline();
  const quotaState = useQuota(quota);
  const caption = isOnline ? describeExhaustion(quota, quotaState) : OFFLINE_REASONS[quota];

  return caption ? (
    <Text variant="caption" color="textSecondary" align="center">
      {caption}
    </Text>
  ) : null;
}

function describeExhaustion(
  quota: QuotaName,
  { isExhausted, canUpgrade, resetsAt }: QuotaState,
): string | undefined {
  if (!isExhausted || !resetsAt) {
    return undefined;
  }
  const limitReached = `No ${quota} left until ${formatDate(resetsAt)}.`;
  return canUpgrade ? `${limitReached} Tap to upgrade.` : limitReached;
}
