import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import type { KeptHeadline } from '@/lib/generateForm';
import { normalizeText } from '@/lib/text';

interface KeptHeadlineNoticeProps {
  keptHeadline: KeptHeadline;
  onDiscard: () => void;
}

/** Says which headline edits the new thumbnail inherits from an earlier one. */
export function KeptHeadlineNotice({
  keptHeadline: { headline, headlinePosition },
  onDiscard,
}: KeptHeadlineNoticeProps): ReactElement | null {
  if (headline === undefined && headlinePosition === undefined) {
    return null;
  }
  const text = headline ? ` “${normalizeText(headline)}”` : '';
  const position = headlinePosition ? ` at the ${headlinePosition}` : '';
  return (
    <Notice
      icon="text-outline"
      message={
        headline === '' ? 'Leaving the headline off.' : `Keeping the headline${text}${position}.`
      }
      actionLabel="Reset headline"
      onAction={onDiscard}
    />
  );
}
