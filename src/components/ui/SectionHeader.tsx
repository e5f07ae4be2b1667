import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  actionLabel?: string;
  onAction?: () => void;
  actionDisabled?: boolean;
}

export function SectionHeader({
  title,
  actionLabel,
  onAction,
  actionDisabled,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong" role="heading" style={styles.title}>
        {title}
      </Text>
      {actionLabel && onAction ? (
        <Button
          variant="link"
          label={actionLabel}
          onPress={onAction}
          disabled={actionDisabled}
          style={styles.action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  title: { flexGrow: 1 },
  // The touch target overhangs the row so that an action does not change the header's height.
  action: { marginVertical: -spacing.md },
});
