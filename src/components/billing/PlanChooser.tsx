import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { refreshBilling } from '@/api/billing';
import type { Billing, Plan, PlanId, Usage } from '@/api/types';
import { LegalLinks } from '@/components/settings/LegalLinks';
import {
  Button,
  EmptyState,
  FadeIn,
  Notice,
  Screen,
  Text,
  UnderlinedTitle,
  useIsLargeText,
} from '@/components/ui';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { navigateBack } from '@/lib/navigateBack';
import {
  describePaywallReason,
  findRecommendedPlan,
  formatPrice,
  getLiveSubscription,
  isQuotaName,
  type PaywallReason,
} from '@/lib/paywall';
import { spacing } from '@/theme';

import { PastDueNotice } from './PastDueNotice';
import { PaywallFooter } from './PaywallFooter';
import { PlanCard } from './PlanCard';

interface PlanChooserProps {
  plans: Plan[];
  usage: Usage;
  billing: Billing;
  reason?: PaywallReason;
  wasCheckoutCanceled: boolean;
}

export function PlanChooser({
  plans,
  usage,
  billing,
  reason,
  wasCheckoutCanceled,
}: PlanChooserProps): ReactElement {
  const [chosenPlanId, setChosenPlanId] = useState<PlanId>();
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const subscription = getLiveSubscription(billing);
  const { title, message } = describePaywallReason(reason, usage, subscription);

  if (isQuotaName(reason) && usage.plan === plans.at(-1)?.id) {
    return (
      <Screen header="close" footer={<Button label="Go back" onPress={navigateBack} />}>
        <PastDueNotice />
        <EmptyState icon="calendar-outline" title={title} message={message} />
      </Screen>
    );
  }

  function isSelectable({ id }: Plan): boolean {
    if (id === usage.plan || !billing.isAvailable || subscription?.status === 'past_due') {
      return false;
    }
    // Choosing Starter means canceling.
    return id !== 'starter' || subscription?.cancelsAtPeriodEnd === false;
  }

  function describePrice({ id }: Plan): string | undefined {
    if (id === usage.plan) return 'Your plan';
    if (id === 'starter') return 'Free';
    const price = billing.prices.find(({ plan }) => plan === id);
    return price && formatPrice(price);
  }

  const recommendedPlan = findRecommendedPlan(plans, usage, reason);
  const selectedPlanId = chosenPlanId ?? recommendedPlan?.id;
  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId && isSelectable(plan));
  // Where the three cards do not fit, the preselected one leads, so that it is in view.
  const orderedPlans =
    recommendedPlan && (isShortWindow || isLargeText)
      ? [recommendedPlan, ...plans.filter((plan) => plan !== recommendedPlan).reverse()]
      : plans;

  return (
    <Screen
      header="close"
      onRefresh={refreshBilling}
      contentStyle={styles.content}
      footer={<PaywallFooter billing={billing} selectedPlan={selectedPlan} />}
    >
      <View style={styles.heading}>
        <UnderlinedTitle>{title}</UnderlinedTitle>
        <Text variant="bodySmall" color="textSecondary">
          {message}
        </Text>
      </View>
      <PastDueNotice hasAction={false} />
      {wasCheckoutCanceled && (
        <Notice message="You left checkout. Nothing changed, and you weren't charged." />
      )}
      {!billing.isAvailable && (
        <Notice
          tone="warning"
          title="Purchases are unavailable right now"
          message="Your current plan keeps working."
          actionLabel="Check again"
          onAction={refreshBilling}
        />
      )}
      <View role="radiogroup" aria-label="Plans" style={styles.plans}>
        {orderedPlans.map((plan, index) => (
          <FadeIn key={plan.id} index={index}>
            <PlanCard
              plan={plan}
              detail={describePrice(plan)}
              selected={plan === selectedPlan}
              onSelect={isSelectable(plan) ? () => setChosenPlanId(plan.id) : undefined}
            />
          </FadeIn>
        ))}
      </View>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  heading: { gap: spacing.xs },
  plans: { gap: spacing.md },
});
