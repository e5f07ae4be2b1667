import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BrandFormGate } from '@/components/brand/BrandFormGate';
import { BrandItemGate } from '@/components/brand/BrandItemGate';
import { ElementEditForm } from '@/components/brand/ElementEditForm';

const TITLE = 'Edit element';

export default function EditElementRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <BrandFormGate title={TITLE} reason="elements">
      {(library) => (
        <BrandItemGate title={TITLE} items={library.elements} id={id}>
          {(element) => <ElementEditForm library={library} element={element} />}
        </BrandItemGate>
      )}
    </BrandFormGate>
  );
}
