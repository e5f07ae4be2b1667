import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GradeScreen } from '@/components/grade/GradeScreen';

export default function GradeRoute(): ReactElement {
  const { thumbnailId, start } = useLocalSearchParams<{ thumbnailId?: string; start?: string }>();
  return <GradeScreen thumbnailId={thumbnailId} startsImmediately={start === '1'} />;
}
