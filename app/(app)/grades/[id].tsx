import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GradeResultScreen } from '@/components/grade/GradeResultScreen';

export default function GradeResultRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GradeResultScreen id={id} />;
}
