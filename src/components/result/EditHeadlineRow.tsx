import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Thumbnail } from '@/api/types';
import { Notice } from '@/components/ui';

import { ActionRow } from './ActionRow';

/** Opens the headline editor, and says why a headline was left out. */
export function EditHeadlineRow({ thumbnail }: { thumbnail: Thumbnail }): ReactElement {
  return (
    <>
      {thumbnail.headlineOmitted && (
        <Notice
          tone="warning"
          title="We left the headline off"
          message="Our fonts can't draw some of its characters. Reword it for free, or keep just the picture."
        />
      )}
      <ActionRow
        icon="text-outline"
        title={thumbnail.headline ? 'Edit headline' : 'Add a headline'}
        subtitle="Free. Keeps the same picture."
        onPress={() => router.push(`/headline/${thumbnail.id}`)}
      />
    </>
  );
}
