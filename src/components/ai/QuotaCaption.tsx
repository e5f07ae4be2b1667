import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/network';
import { Text } from '@/components/ui';
import { useQuota, type QuotaState } from '@/hooks/useQuota';
import { formatDate } from '@/lib/format';
import { QUOTA_UNITS, type QuotaName } from '@/lib/quota';

const OFFLINE_REASONS: Record<QuotaName, string> = {
  generations: 'Generating needs a connection.',
  gradings: 'Grading needs a connection.',
  comparisons: 'Comparing needs a connection.',
};

interface QuotaCaptionProps {
  quota: QuotaName;
  /** A button's label. While the action is available, the caption states its cost. */
  actionLabel?: string;
  /** Replaces the default when the caption also covers a neighboring button. */
  offlineReason?: string;
}

/** Says why a QuotaButton is unavailable, or what it costs. */
export function QuotaCaption({
  quota,
  actionLabel,
  offlineReason = OFFLINE_REASONS[quota],
}: QuotaCaptionProps): ReactElement | null {
  const isOnline = useIsOnline();
  const quotaState = useQuota(quota);
  const cost = actionLabel && `${actionLabel} uses 1 ${QUOTA_UNITS[quota]}`;
  const caption = isOnline ? (describeExhaustion(quota, quotaState) ?? cost) : offlineReason;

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
