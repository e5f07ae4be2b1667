import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { PastDueNotice } from '@/components/billing/PastDueNotice';
import { AccountActions } from '@/components/settings/AccountActions';
import { AccountOverview } from '@/components/settings/AccountOverview';
import { Screen, Text } from '@/components/ui';

export default function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <PastDueNotice />
      <AccountOverview />
      <AccountActions />
      <Text variant="caption" color="textSecondary" align="center">
        Thumbstamp {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
