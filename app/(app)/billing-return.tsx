import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { BillingOutcome, PlanId } from '@/api/types';
import { BillingReturnScreen } from '@/components/billing/BillingReturnScreen';

export default function BillingReturnRoute(): ReactElement {
  const { plan, outcome } = useLocalSearchParams<{ plan?: PlanId; outcome?: BillingOutcome }>();
  return <BillingReturnScreen plan={plan} outcome={outcome} />;
}
