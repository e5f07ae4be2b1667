import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/theme';

import { DevPanel } from '../panel/DevPanel';

/** Adds the dev panel's button inside the screen's right margin, where it covers no content. */
export function PhoneFrame({ children }: PropsWithChildren): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <>
      {children}
      <Touchable
        aria-label="Open dev panel"
        onPress={() => setIsPanelOpen(true)}
        style={styles.panelButton}
      >
        <Icon name="construct" size={12} color="textInverse" />
      </Touchable>
      <DevPanel visible={isPanelOpen} onClose={() => setIsPanelOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  panelButton: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: spacing.screen - 2,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.frame,
    borderBottomLeftRadius: radii.frame,
    backgroundColor: colors.inverseSurface,
  },
});
