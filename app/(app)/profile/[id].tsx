import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BrandFormGate } from '@/components/brand/BrandFormGate';
import { BrandItemGate } from '@/components/brand/BrandItemGate';
import { ProfileForm } from '@/components/brand/ProfileForm';

const TITLE = 'Edit profile';

export default function EditProfileRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <BrandFormGate title={TITLE} reason="profiles">
      {(library) => (
        <BrandItemGate title={TITLE} items={library.profiles} id={id}>
          {(profile) => <ProfileForm library={library} profile={profile} />}
        </BrandItemGate>
      )}
    </BrandFormGate>
  );
}
