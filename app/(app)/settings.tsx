import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { PastDueNotice } from '@/components/billing/PastDueNotice';
import { AccountActions } from '@/components/settings/AccountActions';
import { AccountOverview } from '@/components/settings/AccountOverview';
import { LegalLinks } from '@/components/settings/LegalLinks';
import { Screen, Text } from '@/components/ui';

export default function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <PastDueNotice />
      <AccountOverview />
      <AccountActions />
      <LegalLinks />
      <Text variant="caption" color="textSecondary" align="center">
        Thumbstamp {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
