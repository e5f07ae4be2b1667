import type { ReactElement } from 'react';

import { BrandFormGate } from '@/components/brand/BrandFormGate';
import { ProfileForm } from '@/components/brand/ProfileForm';

export default function NewProfileRoute(): ReactElement {
  return (
    <BrandFormGate title="New profile" reason="profiles">
      {(library) => <ProfileForm library={library} />}
    </BrandFormGate>
  );
}
