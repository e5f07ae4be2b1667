import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { refreshAccount, useMe, useUsage } from '@/api/account';
import {
  QueryFallback,
  RefreshErrorNotice,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { radii, spacing } from '@/theme';

import { AccountCard } from './AccountCard';
import { CurrentPlanCard } from './CurrentPlanCard';

export function AccountOverview(): ReactElement {
  const me = useMe();
  const usage = useUsage();

  if (!me.data || !usage.data) {
    const { error, isPaused, isFetching } = me.data ? usage : me;
    return (
      <QueryFallback
        query={{ error, isPaused, isFetching, refetch: refreshAccount }}
        skeleton={<OverviewSkeleton />}
      />
    );
  }
  return (
    <>
      <RefreshErrorNotice query={usage} />
      <AccountCard user={me.data} />
      <View style={styles.section}>
        <SectionHeader title="Your plan" />
        <CurrentPlanCard usage={usage.data} />
      </View>
    </>
  );
}

function OverviewSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading your account" style={styles.skeleton}>
      <Skeleton height={86} radius={radii.card} />
      <Skeleton width={80} height={spacing.lg} />
      <Skeleton height={200} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  skeleton: { gap: spacing.lg },
});
