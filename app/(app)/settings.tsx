import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { PastDueNotice } from '@/components/billing/PastDueNotice';
import { AccountActions } from '@/components/settings/AccountActions';
import { AccountCard } from '@/components/settings/AccountCard';
import { PlanSection } from '@/components/settings/PlanSection';
import { Screen, Text } from '@/components/ui';

export default function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <PastDueNotice />
      <AccountCard />
      <PlanSection />
      <AccountActions />
      <Text variant="caption" color="textSecondary" align="center">
        Thumbstamp {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
