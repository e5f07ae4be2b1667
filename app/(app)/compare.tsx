import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CompareScreen } from '@/components/compare/CompareScreen';

export default function CompareRoute(): ReactElement {
  const { thumbAId } = useLocalSearchParams<{ thumbAId?: string }>();
  return <CompareScreen thumbAId={thumbAId} />;
}
