import type { ReactElement } from 'react';

import { BrandFormGate } from '@/components/brand/BrandFormGate';
import { ElementUploadForm } from '@/components/brand/ElementUploadForm';

export default function NewElementRoute(): ReactElement {
  return (
    <BrandFormGate title="New element" reason="elements">
      {(library) => <ElementUploadForm library={library} />}
    </BrandFormGate>
  );
}
