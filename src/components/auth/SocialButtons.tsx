import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useConfig } from '@/api/config';
import { describeError } from '@/api/errors';
import { useIsOnline } from '@/api/network';
import type { SocialProvider } from '@/api/types';
import { Button, ButtonRow, FadeIn, Notice, Text, type IconName } from '@/components/ui';
import { useDevice } from '@/device';
import { signInWithProvider } from '@/services/socialSignIn';
import { spacing } from '@/theme';

const PROVIDER_ICONS: Record<string, IconName> = {
  apple: 'logo-apple',
  google: 'logo-google',
  microsoft: 'logo-microsoft',
  facebook: 'logo-facebook',
  twitch: 'logo-twitch',
};

/** One button for each provider that the server has configured; nothing if there is none. */
export function SocialButtons(): ReactElement | null {
  const device = useDevice();
  const isOnline = useIsOnline();
  const providers = useConfig().data?.socialProviders ?? [];
  const signIn = useMutation({
    mutationFn: (provider: SocialProvider) => signInWithProvider(device, provider.id),
  });

  if (providers.length === 0) return null;
  return (
    <FadeIn style={styles.section}>
      <Text variant="caption" color="textSecondary" align="center">
        or continue with
      </Text>
      {signIn.isError && <SocialError error={signIn.error} provider={signIn.variables} />}
      <ButtonRow>
        {providers.map((provider) => (
          <Button
            key={provider.id}
            variant="secondary"
            label={provider.name}
            aria-label={`Continue with ${provider.name}`}
            icon={PROVIDER_ICONS[provider.id] ?? 'key-outline'}
            loading={signIn.isPending && signIn.variables.id === provider.id}
            disabled={!isOnline || signIn.isPending}
            onPress={() => signIn.mutate(provider)}
          />
        ))}
      </ButtonRow>
    </FadeIn>
  );
}

function SocialError({
  error,
  provider,
}: {
  error: Error;
  provider: SocialProvider;
}): ReactElement {
  const { code, title, message } = describeError(error);
  // For a provider's credential, `invalid_code` does not refer to an emailed code.
  const isProviderFailure = code === 'invalid_code' || code === 'unknown';

  return (
    <Notice
      tone="error"
      title={isProviderFailure ? `Couldn't sign in with ${provider.name}` : title}
      message={isProviderFailure ? 'Try again, or use an emailed code.' : message}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
