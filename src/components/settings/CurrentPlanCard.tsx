import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBilling, useOpenBillingPortal } from '@/api/billing';
import { describeError } from '@/api/errors';
import type { Usage } from '@/api/types';
import { Card, Divider, ListRow, showToast, Text } from '@/components/ui';
import { useCurrentPlan } from '@/hooks/useCurrentPlan';
import { QUOTA_NAMES } from '@/lib/quota';
import { spacing } from '@/theme';

import { describeRenewal } from './describeRenewal';

export function CurrentPlanCard({ usage }: { usage: Usage }): ReactElement {
  const billing = useBilling();
  const subscription = billing.data?.subscription;
  const planName = useCurrentPlan()?.name;
  const isStarter = usage.plan === 'starter';
  // Without the billing state, a paid plan may still have a subscription to manage.
  const hasPortal = billing.data ? subscription !== undefined : !isStarter && !billing.isLoading;

  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        <Text variant="heading">{planName}</Text>
        <Text
          variant="bodySmall"
          color={subscription?.status === 'past_due' ? 'accent' : 'textSecondary'}
        >
          {describeRenewal(usage, subscription)}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        Included each month
      </Text>
      <View style={styles.allowances}>
        {QUOTA_NAMES.map((name) => (
          <View key={name} accessible style={styles.allowance}>
            <Text variant="scoreSmall">{usage[name].limit}</Text>
            <Text variant="caption" color="textSecondary">
              {name}
            </Text>
          </View>
        ))}
      </View>
      <Divider />
      <ListRow
        icon="sparkles-outline"
        title={isStarter ? 'Upgrade' : 'See all plans'}
        subtitle={isStarter ? 'More thumbnails, no watermark' : undefined}
        onPress={() => router.navigate('/paywall')}
      />
      {hasPortal && (
        <>
          <Divider />
          <ManageSubscriptionRow />
        </>
      )}
    </Card>
  );
}

function ManageSubscriptionRow(): ReactElement {
  const portal = useOpenBillingPortal();

  function openPortal(): void {
    portal.mutate(undefined, {
      onError: (error) =>
        showToast(`Couldn't open billing. ${describeError(error).message}`, 'error'),
    });
  }

  return (
    <ListRow
      icon="card-outline"
      title="Manage subscription"
      subtitle="Payment method, invoices or cancel"
      requiresConnection
      disabled={portal.isPending}
      onPress={openPortal}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  allowances: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  allowance: { flexGrow: 1 },
});
