import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

import { BackgroundPattern } from './BackgroundPattern';
import { MaxFontScaleContext, REDUCED_FONT_SCALE } from './fontScale';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type HeaderVariant } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  header?: HeaderVariant | 'none';
  title?: string;
  headerRight?: ReactNode;
  /** Replaces the default action of the back or close button. */
  onBack?: () => void;
  /** Pinned to the bottom, above the keyboard and inside the safe area. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** When false, `children` fill the screen without padding and do their own scrolling. */
  scrollable?: boolean;
  /** The height below the focused field that stays clear of the keyboard. */
  keyboardClearance?: number;
  offlineMessage?: string;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  header = 'back',
  title,
  headerRight,
  onBack,
  footer,
  onRefresh,
  scrollable = true,
  keyboardClearance = 0,
  offlineMessage = "You're offline.",
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar already covers the bottom inset.
  const bottomInset = header === 'tab' ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <BackgroundPattern variant="dots" />
      <MaxFontScaleContext value={REDUCED_FONT_SCALE}>
        <OfflineBanner message={offlineMessage} />
        {header !== 'none' && (
          <ScreenHeader variant={header} title={title} trailing={headerRight} onBack={onBack} />
        )}
      </MaxFontScaleContext>
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + keyboardClearance + spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          showsVerticalScrollIndicator={false}
          style={styles.body}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.xxl + (footer ? 0 : bottomInset) },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            <MaxFontScaleContext value={REDUCED_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
});
