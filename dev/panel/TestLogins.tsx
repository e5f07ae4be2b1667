import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui';
import { useDevice } from '@/device';
import { signOut, startSession } from '@/services/session';

import { createTestSession } from './devApi';
import { PanelSection } from './PanelSection';

const TEST_ACCOUNTS = [
  { label: 'Starter', email: 'starter@example.com' },
  { label: 'Creator', email: 'creator@example.com' },
  { label: 'Pro', email: 'pro@example.com' },
];

export function TestLogins({ onSignedIn }: { onSignedIn: () => void }): ReactElement {
  const device = useDevice();
  const login = useMutation({
    mutationFn: async (email: string) => {
      const session = await createTestSession(email);
      await signOut(device);
      await startSession(device, session);
    },
    onSuccess: onSignedIn,
  });

  return (
    <PanelSection title="Sign in to a test account" error={login.error}>
      {TEST_ACCOUNTS.map(({ label, email }) => (
        <Chip key={email} label={label} icon="person-outline" onPress={() => login.mutate(email)} />
      ))}
    </PanelSection>
  );
}
