import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { RankedGrade } from '@/api/types';
import { ThumbnailCard } from '@/components/thumbnail';
import { useIsLargeText } from '@/components/ui';
import { formatDate } from '@/lib/format';
import { spacing } from '@/theme';

interface RankedGradesProps {
  bestGrade: RankedGrade;
  worstGrade: RankedGrade;
}

export function RankedGrades({ bestGrade, worstGrade }: RankedGradesProps): ReactElement {
  const isStacked = useIsLargeText();
  const cardStyle = !isStacked && styles.rowCard;

  return (
    <View style={[styles.list, !isStacked && styles.row]}>
      <RankedGradeCard label="Best" grade={bestGrade} style={cardStyle} />
      <RankedGradeCard label="Lowest" grade={worstGrade} style={cardStyle} />
    </View>
  );
}

interface RankedGradeCardProps {
  label: string;
  grade: RankedGrade;
  style: StyleProp<ViewStyle>;
}

function RankedGradeCard({ label, grade, style }: RankedGradeCardProps): ReactElement {
  return (
    <ThumbnailCard
      thumbnail={grade.thumbnail}
      grade={grade}
      title={`${label} · ${grade.overall}`}
      subtitle={formatDate(grade.createdAt)}
      areaAspectRatio={16 / 9}
      onPress={(thumbnail) => router.push(`/thumbnail/${thumbnail.id}`)}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row' },
  rowCard: { flex: 1 },
});
