import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { FontScaleContext, Icon, Text, Touchable } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

import { DevPanel } from '../panel/DevPanel';
import { FontScalePicker, useStoredFontScale } from '../panel/FontScalePicker';
import { PhotoAccessSwitch } from '../panel/PhotoAccessSwitch';

const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const HOME_BUTTON_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const MAX_HOME_BUTTON_HEIGHT = 667;
/** A phone's multiline field grows with its text; a browser's has a fixed number of rows. */
const GROWING_FIELD_CSS = 'textarea { field-sizing: content }';
/** On a phone, text in a row shrinks only if its style says so; in a browser it always does. */
const TEXT_SHRINK_CSS = ':where([dir="auto"]) { flex-shrink: 0; min-width: 0; max-width: 100% }';

/** Gives the browser a phone's safe area, status bar, home indicator, text size and text fields. */
export function BrowserFrame({ children }: PropsWithChildren): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [fontScale, setFontScale] = useStoredFontScale();
  const { height } = useWindowDimensions();
  const insets = height > MAX_HOME_BUTTON_HEIGHT ? NOTCHED_INSETS : HOME_BUTTON_INSETS;

  return (
    <SafeAreaInsetsContext value={insets}>
      <style>{GROWING_FIELD_CSS}</style>
      <style>{TEXT_SHRINK_CSS}</style>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
      <View style={[styles.statusBar, { height: insets.top }]}>
        <View aria-hidden style={styles.clock}>
          <Text variant="label">9:41</Text>
        </View>
        <Touchable
          testID="dev-panel-button"
          aria-label="Open dev panel"
          onPress={() => setIsPanelOpen(true)}
          style={styles.panelButton}
        >
          <Text variant="captionStrong" color="textInverse">
            Dev panel
          </Text>
        </Touchable>
        <View aria-hidden style={styles.indicators}>
          <Icon name="cellular" size={15} />
          <Icon name="wifi" size={16} />
          <Icon name="battery-full" size={20} />
        </View>
      </View>
      {insets.bottom > 0 && <View style={styles.homeIndicator} />}
      <DevPanel visible={isPanelOpen} onClose={() => setIsPanelOpen(false)}>
        <FontScalePicker value={fontScale} onChange={setFontScale} />
        <PhotoAccessSwitch />
      </DevPanel>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  statusBar: {
    position: 'absolute',
    top: 0,
    left: spacing.xxl,
    right: spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
  },
  clock: { flex: 1, paddingLeft: spacing.xs },
  indicators: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  panelButton: {
    maxHeight: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inverseSurface,
  },
  homeIndicator: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    width: 134,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
