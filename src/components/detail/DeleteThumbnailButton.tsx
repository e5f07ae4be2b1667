import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useDeleteThumbnail } from '@/api/thumbnails';
import { DeleteButton } from '@/components/ui';

/** Screens lower in the stack may show the deleted thumbnail's grades. */
function returnToTabs(): void {
  if (router.canDismiss()) router.dismissAll();
  else router.replace('/gallery');
}

export function DeleteThumbnailButton({ thumbnailId }: { thumbnailId: string }): ReactElement {
  const deletion = useDeleteThumbnail(thumbnailId);

  return (
    <DeleteButton
      noun="thumbnail"
      message="The image, its grades and its comparisons will be gone for good."
      successMessage="Thumbnail deleted"
      deletion={deletion}
      onDeleted={returnToTabs}
    />
  );
}
