import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RankedGrade } from '@/api/types';
import { ThumbnailCard } from '@/components/thumbnail';
import { Button, Card, Divider, Text } from '@/components/ui';
import { formatRelativeDate } from '@/lib/format';
import { spacing } from '@/theme';

/** Replaces the trend and the best and lowest scores while there is only one grade. */
export function FirstGradeCard({ grade }: { grade: RankedGrade }): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.column}>
          <Text variant="subheading" role="heading">
            Your first score
          </Text>
          <Text variant="score">
            {grade.overall}
            <Text variant="bodySmall" color="textSecondary">
              {' / 100'}
            </Text>
          </Text>
        </View>
        <View style={styles.column}>
          <ThumbnailCard
            thumbnail={grade.thumbnail}
            grade={grade}
            subtitle={formatRelativeDate(grade.createdAt)}
            areaAspectRatio={16 / 9}
            onPress={() => router.push(`/grades/${grade.id}`)}
          />
        </View>
      </View>
      <Divider />
      <Text variant="bodySmall" color="textSecondary">
        That&apos;s the one to beat. Your trend line starts with your next grade.
      </Text>
      <Button icon="ribbon-outline" label="Grade another" onPress={() => router.push('/grade')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { flex: 1 },
});
