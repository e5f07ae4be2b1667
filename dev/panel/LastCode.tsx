import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui';

import { getLastCode } from './devApi';
import { PanelSection } from './PanelSection';

/** Shows the code sent to `email`, the address on the code entry screen. */
export function LastCode({ email }: { email?: string }): ReactElement {
  const code = useQuery({
    queryKey: ['dev', 'code', email],
    queryFn: email ? () => getLastCode(email) : skipToken,
    gcTime: 0,
  });

  return (
    <PanelSection title="Last sign-in code" error={code.error}>
      {email ? (
        <Text variant="scoreSmall" selectable>
          {code.data ?? '······'}
        </Text>
      ) : (
        <Text variant="bodySmall" color="textSecondary">
          No email is sent. Ask for a code, then open this panel to read it.
        </Text>
      )}
    </PanelSection>
  );
}
