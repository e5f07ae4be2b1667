import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { sendSignInCode } from '@/api/auth';
import { getErrorCode } from '@/api/errors';
import { useIsOnline } from '@/api/network';
import { Button, TextField } from '@/components/ui';
import { emailSchema } from '@/lib/signIn';
import { spacing } from '@/theme';

import { SendCodeError } from './SendCodeError';

const formSchema = z.object({ email: emailSchema });

function openCodeEntry(email: string): void {
  router.navigate({ pathname: '/code', params: { email } });
}

export function EmailForm(): ReactElement {
  const isOnline = useIsOnline();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });
  const request = useMutation({
    mutationFn: sendSignInCode,
    onSuccess: (_, email) => openCodeEntry(email),
    onError: (error) => {
      if (getErrorCode(error) !== 'invalid_request') return;
      setError('email', { message: "We can't send a code to that address. Check it for typos." });
    },
  });
  const submitForm = handleSubmit(({ email }) => {
    // The keyboard would cover a failure notice.
    Keyboard.dismiss();
    if (isOnline && !request.isPending) request.mutate(email);
  });
  const hasSendError = request.isError && getErrorCode(request.error) !== 'invalid_request';

  return (
    <View style={styles.form}>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Email address"
            hideLabel
            placeholder="you@example.com"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={() => submitForm()}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
        )}
      />
      <Button
        label="Email me a code"
        loading={request.isPending}
        disabled={!isOnline}
        onPress={submitForm}
      />
      {hasSendError && (
        <SendCodeError
          error={request.error}
          onRetry={submitForm}
          onEnterCode={() => openCodeEntry(request.variables)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
