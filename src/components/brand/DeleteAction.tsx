import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { describeError } from '@/api/errors';
import { useIsOnline } from '@/api/network';
import { ConfirmDialog, IconButton, showToast } from '@/components/ui';

interface DeleteActionProps {
  noun: 'profile' | 'element';
  name: string;
  deletion: UseMutationResult<void, Error, void>;
  onDeleted: () => void;
}

/** A header button that deletes after a confirmation. */
export function DeleteAction({ noun, name, deletion, onDeleted }: DeleteActionProps): ReactElement {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  function finishDeletion(): void {
    setIsConfirming(false);
    showToast(`Deleted “${name}”`, 'success');
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Delete ${noun}`}
        disabled={!isOnline}
        onPress={openDialog}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={`Delete this ${noun}?`}
        message={`“${name}” will be gone for good. Thumbnails you made with it stay as they are.`}
        confirmLabel="Delete"
        destructive
        loading={deletion.isPending}
        error={deletion.error ? describeError(deletion.error).message : undefined}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: finishDeletion })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
