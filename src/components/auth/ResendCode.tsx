import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sendSignInCode } from '@/api/auth';
import { useIsOnline } from '@/api/network';
import { Button, Card, Divider, ListRow, showToast } from '@/components/ui';
import { spacing } from '@/theme';

import { SendCodeError } from './SendCodeError';

export const RESEND_DELAY_MS = 30_000;

interface ResendCodeProps {
  email: string;
  onSent: () => void;
}

export function ResendCode({ email, onSent }: ResendCodeProps): ReactElement {
  const isOnline = useIsOnline();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_MS);
  const request = useMutation({
    mutationFn: () => sendSignInCode(email),
    onSuccess: () => {
      restart();
      onSent();
      showToast('New code sent', 'success');
    },
  });

  return (
    <>
      {request.isError && <SendCodeError error={request.error} onRetry={request.mutate} />}
      <Card style={styles.card}>
        <ListRow
          icon="mail-unread-outline"
          title="Nothing in your inbox?"
          subtitle="Check spam. Codes last 10 minutes."
        />
        <Divider />
        <Button
          variant="link"
          icon="refresh"
          label={
            remainingSeconds > 0 ? `Send a new code in ${remainingSeconds}s` : 'Send a new code'
          }
          loading={request.isPending}
          disabled={remainingSeconds > 0 || !isOnline}
          onPress={request.mutate}
        />
      </Card>
    </>
  );
}

/** Counts against the clock, because timers stop while the user is in their mail app. */
function useCountdown(durationMs: number): { remainingSeconds: number; restart: () => void } {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedMs = Math.max(currentTime - startTime, 0);
  const isRunning = elapsedMs < durationMs;

  useEffect(() => {
    if (!isRunning) return undefined;
    const interval = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  return {
    remainingSeconds: isRunning ? Math.ceil((durationMs - elapsedMs) / 1000) : 0,
    restart: () => setStartTime(Date.now()),
  };
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
