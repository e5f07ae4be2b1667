import type { ReactElement } from 'react';

import { Button, Text, useAnnouncement } from '@/components/ui';
import { formatCount } from '@/lib/format';

interface GallerySummaryProps {
  totalCount: number | undefined;
  hasFilters: boolean;
  onClearFilters: () => void;
}

/** The header's thumbnail count, with a control that clears active filters. */
export function GallerySummary({
  totalCount,
  hasFilters,
  onClearFilters,
}: GallerySummaryProps): ReactElement {
  const countLabel = totalCount === undefined ? undefined : formatCount(totalCount, 'thumbnail');
  useAnnouncement(hasFilters ? countLabel : undefined);

  return (
    <>
      {totalCount ? (
        <Text variant="caption" color="textSecondary">
          {countLabel}
        </Text>
      ) : null}
      {hasFilters && (
        <Button variant="link" label="Clear" aria-label="Clear filters" onPress={onClearFilters} />
      )}
    </>
  );
}
