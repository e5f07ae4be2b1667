import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Grade } from '@/api/types';
import { ScoreBar } from '@/components/score';
import { Card, Divider, Icon, Text, Touchable } from '@/components/ui';
import { CRITERIA } from '@/lib/scores';
import { sizes, spacing } from '@/theme';

/** The six scores, with the note behind each on request. */
export function CriteriaCard({ grade }: { grade: Grade }): ReactElement {
  const [showsNotes, setShowsNotes] = useState(false);

  return (
    <Card style={styles.card}>
      <View style={[styles.list, showsNotes && styles.expandedList]}>
        {CRITERIA.map(({ key, label }) => (
          <View key={key} style={styles.criterion}>
            <ScoreBar label={label} score={grade[key]} />
            {showsNotes && (
              <Text variant="bodySmall" color="textSecondary">
                {grade.notes[key]}
              </Text>
            )}
          </View>
        ))}
        <Text variant="caption" color="textSecondary">
          {grade.brandNote
            ? `Brand note: “${grade.brandNote}”`
            : "No brand note: scored on the image's own consistency."}
        </Text>
      </View>
      <Divider />
      <Touchable
        aria-label="Why these scores"
        aria-expanded={showsNotes}
        onPress={() => setShowsNotes(!showsNotes)}
        style={styles.toggle}
      >
        <Text variant="label" color="accent" style={styles.toggleLabel}>
          Why these scores
        </Text>
        <Icon name={showsNotes ? 'chevron-up' : 'chevron-down'} size={18} color="accent" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  list: { gap: spacing.sm, paddingBottom: spacing.md },
  expandedList: { gap: spacing.lg },
  criterion: { gap: 2 },
  toggleLabel: { flex: 1 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
  },
});
