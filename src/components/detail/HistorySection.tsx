import { Children, Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, SectionHeader } from '@/components/ui';
import { spacing } from '@/theme';

const COLLAPSED_ROW_COUNT = 5;

interface HistorySectionProps {
  title: string;
  /** One element a row, newest first. */
  children: ReactNode;
}

/** A titled card of rows that shows only the newest few until it is expanded. */
export function HistorySection({ title, children }: HistorySectionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <View style={styles.section}>
      <SectionHeader
        title={title}
        actionLabel={visibleRows.length < rows.length ? `Show all ${rows.length}` : undefined}
        onAction={() => setIsExpanded(true)}
      />
      <Card style={styles.card}>
        {visibleRows.map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { paddingVertical: 0 },
});
