import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui';
import { navigateBack } from '@/lib/navigateBack';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardDialog: ReactElement;
  /** Closes the screen without asking, after a save or a deletion. */
  closeScreen: () => void;
}

/** Asks before a button, a swipe or Android's back button closes a form with unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isCloseAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isCloseAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  function closeScreen(): void {
    isCloseAllowed.current = true;
    // A request can finish after the user has left the screen.
    if (navigation.isFocused()) navigateBack();
  }

  const discardDialog = (
    <ConfirmDialog
      visible={blockedAction !== null}
      title="Discard your changes?"
      message="They haven't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, closeScreen };
}
