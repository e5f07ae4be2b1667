import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/theme';

import { Text } from './Text';

interface FieldLabelProps {
  label: string;
  /** Trailing text, such as "13/100" or "Optional". */
  detail?: string;
  detailColor?: ColorName;
}

export function FieldLabel({
  label,
  detail,
  detailColor = 'textSecondary',
}: FieldLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" color={detailColor}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  label: { flexGrow: 1 },
});
