import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ComparisonResultScreen } from '@/components/compare/ComparisonResultScreen';

export default function ComparisonResultRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ComparisonResultScreen id={id} />;
}
