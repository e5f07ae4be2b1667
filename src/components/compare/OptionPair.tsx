import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Comparison, Grade } from '@/api/types';
import { Icon, Text, Touchable, useIsSingleColumn } from '@/components/ui';
import { SelectionImage } from '@/components/upload/SelectionImage';
import { getSelectionAspectRatio, type ImageSelection } from '@/lib/imageSelection';
import { colors, imageArea, imageCard, radii, spacing } from '@/theme';

/** A narrower image is letterboxed, so that the scores stay in view. */
const MIN_ASPECT_RATIO = 9 / 16;
const MIN_STACKED_ASPECT_RATIO = 3 / 2;

interface OptionPairProps {
  selectionA: ImageSelection;
  selectionB: ImageSelection;
  /** Adds the scores and the winner, and links each option to its grade. */
  comparison?: Comparison;
}

/** Options A and B side by side or stacked, in image areas of equal size. */
export function OptionPair({ selectionA, selectionB, comparison }: OptionPairProps): ReactElement {
  const isStacked = useIsSingleColumn();
  const aspectRatio = Math.max(
    Math.min(getSelectionAspectRatio(selectionA), getSelectionAspectRatio(selectionB)),
    isStacked ? MIN_STACKED_ASPECT_RATIO : MIN_ASPECT_RATIO,
  );
  const shared = { aspectRatio, winner: comparison?.winner };

  return (
    <View style={isStacked ? styles.stack : styles.pair}>
      <View style={!isStacked && styles.cell}>
        <OptionCard {...shared} slot="A" selection={selectionA} grade={comparison?.gradeA} />
      </View>
      <View style={!isStacked && styles.cell}>
        <OptionCard {...shared} slot="B" selection={selectionB} grade={comparison?.gradeB} />
      </View>
    </View>
  );
}

interface OptionCardProps {
  slot: 'A' | 'B';
  selection: ImageSelection;
  aspectRatio: number;
  grade?: Grade;
  winner?: Comparison['winner'];
}

function OptionCard({
  slot,
  selection,
  aspectRatio,
  grade,
  winner,
}: OptionCardProps): ReactElement {
  const isWinner = winner === slot;
  const isTied = winner === 'tie';
  const outcome = isWinner ? 'Winner' : isTied && 'Tie';
  const content = (
    <>
      <View style={[imageArea, { aspectRatio }]}>
        <SelectionImage selection={selection} />
      </View>
      <View style={styles.caption}>
        <Text variant="label">Option {slot}</Text>
        {grade && (
          <Text variant="scoreSmall" color={isWinner ? 'success' : 'text'}>
            {grade.overall}
          </Text>
        )}
      </View>
      {outcome && (
        <View style={[styles.badge, isTied && styles.tieBadge]}>
          <Icon name={isWinner ? 'trophy' : 'reorder-two'} size={13} color="textInverse" />
          <Text variant="captionStrong" color="textInverse">
            {outcome}
          </Text>
        </View>
      )}
    </>
  );

  if (!grade) return <View style={styles.card}>{content}</View>;
  return (
    <Touchable
      aria-label={[`Option ${slot}`, outcome, `${grade.overall} out of 100`]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint="Opens its full grade"
      onPress={() => router.push(`/grades/${grade.id}`)}
      style={[styles.card, isWinner && styles.winnerCard]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
  stack: { gap: spacing.xl },
  card: {
    ...imageCard,
    flexGrow: 1,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  winnerCard: { borderColor: colors.success },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
    paddingTop: spacing.sm,
  },
  badge: {
    position: 'absolute',
    top: -spacing.md,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  tieBadge: { backgroundColor: colors.inverseSurface },
});
