import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeError } from '@/api/errors';
import { useIsOnline } from '@/api/network';
import { Card, ConfirmDialog, Divider, ListRow, SectionHeader, showToast } from '@/components/ui';
import { useDevice } from '@/device';
import { deleteAccount, signOut } from '@/services/session';
import { spacing } from '@/theme';

const SIGN_OUT_MESSAGE =
  'Your thumbnails stay in your account. Drafts and offline copies are removed from this phone.';
const OFFLINE_WARNING = "You're offline, and you'll need a connection to sign back in.";

export function AccountActions(): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title="Account" />
      <Card style={styles.card}>
        <SignOutRow />
        <Divider />
        <DeleteAccountRow />
      </Card>
    </View>
  );
}

function SignOutRow(): ReactElement {
  const device = useDevice();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow icon="log-out-outline" title="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        visible={isConfirming}
        title="Sign out?"
        message={isOnline ? SIGN_OUT_MESSAGE : `${OFFLINE_WARNING} ${SIGN_OUT_MESSAGE}`}
        confirmLabel="Sign out"
        onConfirm={() => signOut(device)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

function DeleteAccountRow(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast('Your account has been deleted', 'success'),
  });

  function openDialog(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        title="Delete account"
        subtitle="Erases all your data"
        destructive
        requiresConnection
        onPress={openDialog}
      />
      <ConfirmDialog
        visible={isConfirming}
        title="Delete your account?"
        message="This erases all your thumbnails, grades, style profiles and elements, and cancels any subscription at once. It can't be undone."
        confirmLabel="Delete everything"
        cancelLabel="Keep my account"
        destructive
        loading={deletion.isPending}
        error={
          deletion.isError
            ? `We couldn't confirm the deletion. ${describeError(deletion.error).message}`
            : undefined
        }
        onConfirm={deletion.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { paddingVertical: spacing.xs },
});
