import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Grade } from '@/api/types';
import { Icon, Text, useAnnouncement, type IconName } from '@/components/ui';
import { useCatalogNames } from '@/hooks/useCatalogNames';
import { calculateGradeChange, type GradeChange } from '@/lib/gradeChange';
import { describeLetter } from '@/lib/scores';
import { spacing, type ColorName } from '@/theme';

const CHANGE_STYLES: Record<GradeChange['direction'], { icon: IconName; color: ColorName }> = {
  up: { icon: 'trending-up', color: 'success' },
  down: { icon: 'trending-down', color: 'accent' },
  same: { icon: 'reorder-two', color: 'text' },
};

interface GradeOverviewProps {
  grade: Grade;
  /** The thumbnail's grades, newest first. */
  history: readonly Grade[];
}

/** The overall score, and its change since the previous grade. */
export function GradeOverview({ grade, history }: GradeOverviewProps): ReactElement {
  const change = calculateGradeChange(grade, history);
  const label = `Overall score ${grade.overall} out of 100, an AI estimate`;
  useAnnouncement(`Grade ${describeLetter(grade.letter)}. ${label}`);

  return (
    <View>
      <View accessible aria-label={label} style={styles.score}>
        <Text variant="score">{grade.overall}</Text>
        <Text variant="bodySmall" color="textSecondary">
          / 100 · AI estimate
        </Text>
      </View>
      {change && <ChangeRow change={change} grade={grade} />}
    </View>
  );
}

function ChangeRow({ change, grade }: { change: GradeChange; grade: Grade }): ReactElement {
  const { getPlatformName } = useCatalogNames();
  const { icon, color } = CHANGE_STYLES[change.direction];
  const { overall, platform } = change.previousGrade;
  const platformSuffix = platform === grade.platform ? '' : ` for ${getPlatformName(platform)}`;

  return (
    <View accessible style={styles.change}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" color={color}>
        {change.summary}
      </Text>
      <Text variant="bodySmall" color="textSecondary">
        · {overall} last time{platformSuffix}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  score: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    // Leaves room for the grade badge that overhangs the image.
    marginRight: 88,
  },
  change: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
});
