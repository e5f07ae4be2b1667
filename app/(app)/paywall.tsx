import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PaywallScreen } from '@/components/billing/PaywallScreen';
import { parsePaywallReason } from '@/lib/paywall';

export default function PaywallRoute(): ReactElement {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  return <PaywallScreen reason={parsePaywallReason(reason)} />;
}
