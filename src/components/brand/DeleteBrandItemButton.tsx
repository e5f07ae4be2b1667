import type { ReactElement } from 'react';

import { useDeleteBrandItem, type BrandItemKind } from '@/api/brand';
import { DeleteButton } from '@/components/ui';

interface DeleteBrandItemButtonProps {
  kind: BrandItemKind;
  item: { id: string; name: string };
  onDeleted: () => void;
}

export function DeleteBrandItemButton({
  kind,
  item,
  onDeleted,
}: DeleteBrandItemButtonProps): ReactElement {
  const deletion = useDeleteBrandItem(kind, item.id);

  return (
    <DeleteButton
      noun={kind}
      message={`“${item.name}” will be gone for good. Thumbnails you made with it stay as they are.`}
      successMessage={`Deleted “${item.name}”`}
      deletion={deletion}
      onDeleted={onDeleted}
    />
  );
}
