import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

import { BackgroundPattern } from './BackgroundPattern';
import { useIsLargeText } from './fontScale';
import { OfflineBanner } from './OfflineBanner';
import { ScreenFooter } from './ScreenFooter';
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
  // At a large text size, a pinned header would leave little height for the content.
  const isHeaderPinned = !useIsLargeText() || !scrollable;
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar already covers the bottom inset.
  const bottomInset = header === 'tab' ? 0 : insets.bottom;
  const bannerAndHeader = (
    <>
      <OfflineBanner message={offlineMessage} />
      {header !== 'none' && (
        <ScreenHeader variant={header} title={title} trailing={headerRight} onBack={onBack} />
      )}
    </>
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <BackgroundPattern variant="dots" />
      {isHeaderPinned && bannerAndHeader}
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + keyboardClearance + spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          showsVerticalScrollIndicator={false}
          style={styles.body}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: footer ? 0 : bottomInset },
          ]}
        >
          {!isHeaderPinned && bannerAndHeader}
          <View style={[styles.content, contentStyle]}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <ScreenFooter bottomInset={bottomInset} onHeightChange={setFooterHeight}>
          {footer}
        </ScreenFooter>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
    paddingHorizontal: spacing.screen,
  },
});
