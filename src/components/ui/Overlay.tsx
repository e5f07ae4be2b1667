import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/theme';

interface OverlayProps {
  visible: boolean;
  /** Called by a press on the backdrop and by Android's back button. */
  onClose: () => void;
  /** Called after the modal has left the screen. iOS can present another only then. */
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A full-window modal layer with a dimmed backdrop. */
export function Overlay({
  visible,
  onClose,
  onDismiss,
  style,
  children,
}: OverlayProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const wasVisible = useRef(visible);
  const handleDismiss = useEffectEvent(() => onDismiss?.());

  // Modal does not call onDismiss on Android, where it closes at once.
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !visible) handleDismiss();
    wasVisible.current = visible;
  }, [visible]);

  // The keyboard of the screen below would cover the modal's content.
  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {/* On Android a Modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={[styles.root, style]} onAccessibilityEscape={onClose}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
});
