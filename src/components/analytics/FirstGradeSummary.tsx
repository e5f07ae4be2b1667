import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RankedGrade } from '@/api/types';
import { GradeBadge } from '@/components/score';
import { ThumbnailFrame } from '@/components/thumbnail';
import { Button, Card, Text } from '@/components/ui';
import { spacing } from '@/theme';

const MAX_IMAGE_HEIGHT = 220;

/** Replaces the trend and the best and lowest scores while there is only one grade. */
export function FirstGradeSummary({ grade }: { grade: RankedGrade }): ReactElement {
  return (
    <View style={styles.container}>
      <ThumbnailFrame
        thumbnail={grade.thumbnail}
        decorated
        rotation={-1.5}
        maxHeight={MAX_IMAGE_HEIGHT}
        badge={<GradeBadge letter={grade.letter} score={grade.overall} size="large" />}
        pressLabel="Open your first grade"
        onPress={() => router.push(`/grades/${grade.id}`)}
      />
      <Text variant="score">
        {grade.overall}
        <Text variant="bodySmall" color="textSecondary">
          {' / 100'}
        </Text>
      </Text>
      <Card style={styles.card}>
        <Text variant="subheading" role="heading">
          Your first score
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          That&apos;s the one to beat. Your trend line starts with your next grade.
        </Text>
        <Button
          icon="ribbon-outline"
          label="Grade another"
          onPress={() => router.push('/grade')}
          style={styles.action}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  card: { gap: spacing.xs },
  action: { marginTop: spacing.sm },
});
