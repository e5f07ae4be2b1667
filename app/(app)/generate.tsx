import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useConfig } from '@/api/config';
import { GenerateScreen } from '@/components/generate/GenerateScreen';
import { GenerateSkeleton } from '@/components/generate/GenerateSkeleton';
import { QueryFallback, Screen } from '@/components/ui';
import { parseGenerateParams } from '@/lib/generateForm';
import { useIsDraftRestored } from '@/stores/generateDraft';

export default function GenerateRoute(): ReactElement {
  const params = parseGenerateParams(useLocalSearchParams());
  const configQuery = useConfig();
  const isDraftRestored = useIsDraftRestored();

  if (!configQuery.data || !isDraftRestored) {
    return (
      <Screen header="close" title="New thumbnail">
        <QueryFallback query={configQuery} skeleton={<GenerateSkeleton />} />
      </Screen>
    );
  }
  // A link that arrives while the form is open changes only `params`.
  return <GenerateScreen key={JSON.stringify(params)} config={configQuery.data} params={params} />;
}
