import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { refetchActiveQueries } from '@/api/queryClient';
import { PastDueNotice } from '@/components/billing/PastDueNotice';
import { GenerationNotices } from '@/components/home/GenerationNotices';
import { HomeActions } from '@/components/home/HomeActions';
import { HomeSummary } from '@/components/home/HomeSummary';
import { IconButton, Screen } from '@/components/ui';

export default function HomeRoute(): ReactElement {
  return (
    <Screen
      header="tab"
      title="Thumbstamp"
      offlineMessage="You're offline. Showing what's saved."
      headerRight={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => router.navigate('/settings')}
        />
      }
      onRefresh={refetchActiveQueries}
    >
      <PastDueNotice />
      <GenerationNotices />
      <HomeActions />
      <HomeSummary />
    </Screen>
  );
}
