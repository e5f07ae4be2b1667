import { useState, type ReactElement } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import { navigateBack } from '@/lib/navigateBack';

interface BrandItemGateProps<Item> {
  title: string;
  items: Item[];
  id: string;
  children: (item: Item) => ReactElement;
}

/** Renders the form for the item with `id`. Removing the item later does not unmount the form. */
export function BrandItemGate<Item extends { id: string }>({
  title,
  items,
  id,
  children,
}: BrandItemGateProps<Item>): ReactElement {
  const [item, setItem] = useState<Item>();
  const match = items.find((candidate) => candidate.id === id);
  if (match && match !== item) setItem(match);

  if (item) return children(item);
  return (
    <Screen title={title}>
      <EmptyState
        icon="search-outline"
        title="We couldn't find that"
        message="It may have been deleted."
        actionLabel="Go back"
        onAction={navigateBack}
      />
    </Screen>
  );
}
