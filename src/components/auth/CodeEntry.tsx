import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { verifySignInCode } from '@/api/auth';
import { describeError, getErrorCode } from '@/api/errors';
import { useIsOnline } from '@/api/network';
import { Button, FieldError, Notice, Screen, Text } from '@/components/ui';
import { useDevice } from '@/device';
import { playHaptic } from '@/lib/haptics';
import { CODE_LENGTH } from '@/lib/signIn';
import { startSession } from '@/services/session';
import { spacing } from '@/theme';

import { CodeField } from './CodeField';
import { ResendCode } from './ResendCode';

export function CodeEntry({ email }: { email: string }): ReactElement {
  const device = useDevice();
  const isOnline = useIsOnline();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: async (value: string) => {
      const session = await verifySignInCode(email, value);
      await startSession(device, session);
    },
    onSuccess: () => playHaptic('success'),
    onError: (error) => {
      playHaptic('error');
      if (getErrorCode(error) === 'invalid_code') setCode('');
    },
  });
  const failure = verification.error && describeError(verification.error);
  const isCodeRejected = failure?.code === 'invalid_code';

  function changeCode(value: string): void {
    if (verification.isPending || value === code) return;
    setCode(value);
    if (value.length === CODE_LENGTH && isOnline) verification.mutate(value);
    else verification.reset();
  }

  function resetCode(): void {
    setCode('');
    verification.reset();
  }

  return (
    <Screen
      title="Check your email"
      offlineMessage="You're offline. Connect to sign in."
      footer={
        <Button
          label={failure && !isCodeRejected ? 'Retry' : 'Sign in'}
          loading={verification.isPending}
          disabled={code.length < CODE_LENGTH || !isOnline}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      <View>
        <Text color="textSecondary">Enter the 6-digit code we sent to</Text>
        <Text variant="bodyStrong">{email}</Text>
      </View>
      <View style={styles.field}>
        <CodeField value={code} isInvalid={isCodeRejected} onChange={changeCode} />
        {isCodeRejected && <FieldError message={`${failure.title}. ${failure.message}`} />}
      </View>
      {failure && !isCodeRejected && (
        <Notice tone="error" title={failure.title} message={failure.message} />
      )}
      <ResendCode email={email} onSent={resetCode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
