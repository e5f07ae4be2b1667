import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RankedGrade } from '@/api/types';
import { ThumbnailCard } from '@/components/thumbnail';
import { formatDate } from '@/lib/format';
import { spacing } from '@/theme';

interface RankedGradesProps {
  bestGrade: RankedGrade;
  worstGrade: RankedGrade;
}

export function RankedGrades({ bestGrade, worstGrade }: RankedGradesProps): ReactElement {
  return (
    <View style={styles.row}>
      <RankedGradeCard label="Best" grade={bestGrade} />
      <RankedGradeCard label="Lowest" grade={worstGrade} />
    </View>
  );
}

function RankedGradeCard({ label, grade }: { label: string; grade: RankedGrade }): ReactElement {
  return (
    <ThumbnailCard
      thumbnail={grade.thumbnail}
      grade={grade}
      title={`${label} · ${grade.overall}`}
      subtitle={formatDate(grade.createdAt)}
      areaAspectRatio={16 / 9}
      onPress={(thumbnail) => router.push(`/thumbnail/${thumbnail.id}`)}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1 },
});
