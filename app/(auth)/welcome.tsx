import type { ReactElement } from 'react';

import { EmailForm } from '@/components/auth/EmailForm';
import { SocialButtons } from '@/components/auth/SocialButtons';
import { WelcomeCollage } from '@/components/auth/WelcomeCollage';
import { WelcomeHeading } from '@/components/auth/WelcomeHeading';
import { LegalLinks } from '@/components/settings/LegalLinks';
import { Screen } from '@/components/ui';
import { sizes } from '@/theme';

export default function WelcomeScreen(): ReactElement {
  return (
    <Screen
      header="none"
      keyboardClearance={sizes.control}
      offlineMessage="You're offline. Connect to sign in."
    >
      <WelcomeCollage />
      <WelcomeHeading />
      <EmailForm />
      <SocialButtons />
      <LegalLinks />
    </Screen>
  );
}
