import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { describeError } from '@/api/errors';
import { useIsOnline } from '@/api/network';
import { useDeleteThumbnail } from '@/api/thumbnails';
import { ConfirmDialog, IconButton, showToast } from '@/components/ui';
import { spacing } from '@/theme';

export function DeleteThumbnailButton({ thumbnailId }: { thumbnailId: string }): ReactElement {
  const isOnline = useIsOnline();
  const deletion = useDeleteThumbnail();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  // An effect runs after the lists have dropped the thumbnail, so it never shows on return.
  useEffect(() => {
    if (!deletion.isSuccess) return;
    showToast('Thumbnail deleted');
    // Screens lower in the stack may show this thumbnail's grades, so return to the tabs.
    if (router.canDismiss()) router.dismissAll();
    else router.replace('/gallery');
  }, [deletion.isSuccess]);

  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Delete thumbnail"
        disabled={!isOnline}
        onPress={openConfirmation}
        style={styles.button}
      />
      <ConfirmDialog
        visible={isConfirming && !deletion.isSuccess}
        title="Delete this thumbnail?"
        message="The image, its grades and its comparisons will be gone for good."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        destructive
        loading={deletion.isPending}
        error={
          deletion.error
            ? `Couldn't delete it. ${describeError(deletion.error).message}`
            : undefined
        }
        onConfirm={() => deletion.mutate(thumbnailId)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.md } });
