import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ScoreCardScreen } from '@/components/scoreCard/ScoreCardScreen';

export default function ScoreCardRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScoreCardScreen id={id} />;
}
