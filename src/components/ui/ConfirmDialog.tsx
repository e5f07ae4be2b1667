import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '@/theme';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { useIsLargeText } from './fontScale';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The confirmed action is running; the dialog cannot be dismissed. */
  loading?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  loading = false,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  // A dialog that scrolls must not show the destructive action without the way to decline it.
  const isCancelFirst = useIsLargeText() && destructive;
  const handleClose = (): void => {
    if (!loading) onCancel();
  };

  return (
    <Overlay visible={visible} onClose={handleClose} style={styles.overlay}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          {error ? <FieldError message={error} /> : null}
          <View style={[styles.actions, isCancelFirst && styles.reversed]}>
            <Button
              variant={destructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              loading={loading}
              onPress={onConfirm}
            />
            <Button variant="secondary" label={cancelLabel} disabled={loading} onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  content: { gap: spacing.sm, padding: spacing.xxl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
  reversed: { flexDirection: 'column-reverse' },
});
