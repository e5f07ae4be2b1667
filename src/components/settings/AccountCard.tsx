import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { User } from '@/api/types';
import { Card, Text, useIsLargeText } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/theme';

export function AccountCard({ user: { email, createdAt } }: { user: User }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card accessible style={styles.card}>
      {!isLargeText && (
        <View aria-hidden style={styles.avatar}>
          <Text variant="heading">{[...email.toUpperCase()][0]}</Text>
        </View>
      )}
      <View style={styles.details}>
        <Text
          variant="bodyStrong"
          numberOfLines={isLargeText ? 3 : 1}
          ellipsizeMode="middle"
          adjustsFontSizeToFit
          minimumFontScale={0.75}
        >
          {email}
        </Text>
        <Text variant="caption" color="textSecondary">
          Joined {format(createdAt, 'MMMM yyyy')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.highlight,
  },
  details: { flex: 1 },
});
