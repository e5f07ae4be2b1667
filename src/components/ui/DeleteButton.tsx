import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { describeError } from '@/api/errors';
import { useIsOnline } from '@/api/network';
import { showToast } from '@/stores/toast';
import { spacing } from '@/theme';

import { ConfirmDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';

interface DeleteButtonProps {
  /** The kind of item, such as "profile". */
  noun: string;
  /** What the deletion removes, for the confirmation. */
  message: string;
  successMessage: string;
  deletion: UseMutationResult<void, Error, void>;
  onDeleted: () => void;
}

/** A header button that deletes after a confirmation. */
export function DeleteButton({
  noun,
  message,
  successMessage,
  deletion,
  onDeleted,
}: DeleteButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  const finishDeletion = useEffectEvent(() => {
    showToast(successMessage);
    onDeleted();
  });
  // An effect runs after the lists have dropped the item, so it never shows on return.
  useEffect(() => {
    if (deletion.isSuccess) finishDeletion();
  }, [deletion.isSuccess]);

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Delete ${noun}`}
        disabled={!isOnline}
        onPress={openConfirmation}
        style={styles.button}
      />
      <ConfirmDialog
        visible={isConfirming && !deletion.isSuccess}
        title={`Delete this ${noun}?`}
        message={message}
        confirmLabel="Delete"
        cancelLabel="Keep it"
        destructive
        loading={deletion.isPending}
        error={
          deletion.error
            ? `Couldn't delete it. ${describeError(deletion.error).message}`
            : undefined
        }
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.md } });
