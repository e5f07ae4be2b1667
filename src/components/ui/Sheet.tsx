import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useEntranceProgress } from '@/lib/motion';
import { colors, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const ENTRANCE_OFFSET = 160;
const DISMISS_DISTANCE = 80;

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Called after the sheet has left the screen. */
  onDismiss?: () => void;
  footer?: ReactNode;
  /** When false, `children` do their own scrolling and padding. */
  scrollable?: boolean;
  children: ReactNode;
}

/** A bottom sheet that closes from its button, the backdrop or a downward drag on its header. */
export function Sheet({ visible, onDismiss, ...props }: SheetProps): ReactElement {
  return (
    <Overlay visible={visible} onClose={props.onClose} onDismiss={onDismiss} style={styles.overlay}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  onClose,
  footer,
  scrollable = true,
  children,
}: Omit<SheetProps, 'visible' | 'onDismiss'>): ReactElement {
  const insets = useSafeAreaInsets();
  const entranceProgress = useEntranceProgress();
  const dragOffset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entranceProgress.get()) * ENTRANCE_OFFSET + dragOffset.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0));
    });

  return (
    <Animated.View
      style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }, offsetStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {scrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  panel: {
    maxHeight: '88%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.screen,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.screen },
});
