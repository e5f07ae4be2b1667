import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { colors, spacing } from '@/theme';

const MAX_HEIGHT_FRACTION = 0.45;

interface ScreenFooterProps {
  bottomInset: number;
  /** Receives the footer's height above `bottomInset`. */
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** Pins a screen's actions above the keyboard. If they overflow, it scrolls and shows the last. */
export function ScreenFooter({
  bottomInset,
  onHeightChange,
  children,
}: ScreenFooterProps): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const scrollViewRef = useRef<ScrollView>(null);

  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        scrollsToTop={false}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height - bottomInset)}
        style={[styles.footer, { maxHeight }]}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.md }]}
      >
        {children}
      </ScrollView>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexGrow: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.screen },
});
