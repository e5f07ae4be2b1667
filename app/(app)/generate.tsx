import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useConfig } from '@/api/config';
import { GenerateScreen } from '@/components/generate/GenerateScreen';
import { GenerateSkeleton } from '@/components/generate/GenerateSkeleton';
import { QueryFallback, Screen } from '@/components/ui';
import type { GenerateParams } from '@/lib/generateForm';
import { useIsDraftRestored } from '@/stores/generateDraft';

export default function GenerateRoute(): ReactElement {
  const params = useLocalSearchParams<GenerateParams>();
  const configQuery = useConfig();
  const isDraftRestored = useIsDraftRestored();

  if (!configQuery.data || !isDraftRestored) {
    return (
      <Screen header="close" title="New thumbnail">
        <QueryFallback query={configQuery} skeleton={<GenerateSkeleton />} />
      </Screen>
    );
  }
  return <GenerateScreen config={configQuery.data} params={params} />;
}
