import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useUsage } from '@/api/account';
import { useBilling } from '@/api/billing';
import { useConfig } from '@/api/config';
import {
  Button,
  EmptyState,
  QueryFallback,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { combinePendingQueries } from '@/lib/combinePendingQueries';
import type { PaywallReason } from '@/lib/paywall';
import { radii, spacing } from '@/theme';

import { BillingProgress } from './BillingProgress';
import { PlanChooser } from './PlanChooser';
import { useCheckoutConfirmation } from './useCheckoutConfirmation';

export function PaywallScreen({ reason }: { reason?: PaywallReason }): ReactElement {
  const config = useConfig();
  const usage = useUsage();
  const billing = useBilling();
  const { status, restartPolling } = useCheckoutConfirmation();

  if (status === 'confirming') {
    return (
      <Screen header="close">
        <BillingProgress
          title="Confirming your plan"
          message="This usually takes a few seconds. You'll go right back to where you were."
        />
      </Screen>
    );
  }
  if (status === 'delayed') {
    return (
      <Screen header="close" footer={<Button label="Check again" onPress={restartPolling} />}>
        <EmptyState
          icon="hourglass-outline"
          title="Still waiting for the payment"
          message="There's no need to pay again. Your plan changes as soon as it's confirmed, even if you leave this screen."
        />
      </Screen>
    );
  }
  if (!config.data || !usage.data || !billing.data) {
    return (
      <Screen header="close">
        <QueryFallback
          query={combinePendingQueries([config, usage, billing])}
          skeleton={<PaywallSkeleton />}
        />
      </Screen>
    );
  }
  return (
    <PlanChooser
      plans={config.data.plans}
      usage={usage.data}
      billing={billing.data}
      reason={reason}
      wasCheckoutCanceled={status === 'canceled'}
    />
  );
}

function PaywallSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading the plans" style={styles.skeleton}>
      <Skeleton width="60%" height={30} />
      <Skeleton width="85%" height={32} />
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} height={142} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
