import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMe } from '@/api/account';
import { Card, QueryFallback, Skeleton, SkeletonGroup, Text } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/theme';

export function AccountCard(): ReactElement {
  const query = useMe();
  if (!query.data) return <QueryFallback query={query} skeleton={<AccountSkeleton />} />;

  const { email, createdAt } = query.data;
  return (
    <Card accessible style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="heading" allowFontScaling={false}>
          {[...email.toUpperCase()][0]}
        </Text>
      </View>
      <View style={styles.details}>
        <Text variant="bodyStrong">{email}</Text>
        <Text variant="caption" color="textSecondary">
          Joined {format(createdAt, 'MMMM yyyy')}
        </Text>
      </View>
    </Card>
  );
}

function AccountSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading your account">
      <Card style={styles.card}>
        <Skeleton width={sizes.control} height={sizes.control} radius={radii.pill} />
        <Skeleton width="60%" height={spacing.lg} />
      </Card>
    </SkeletonGroup>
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
