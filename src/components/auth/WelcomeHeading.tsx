import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSessionStore } from '@/api/session';
import { Notice, Text, UnderlinedTitle, useFontScale } from '@/components/ui';
import { spacing } from '@/theme';

/** Below this width, relative to the text size, the name or the tagline would wrap. */
const MIN_REGULAR_WIDTH = 360;

/** The app's name, above its tagline or the reason that the user must sign in again. */
export function WelcomeHeading(): ReactElement {
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isCompact = width / fontScale < MIN_REGULAR_WIDTH;

  return (
    <View style={styles.heading}>
      <UnderlinedTitle variant={isCompact ? 'title' : 'display'} style={styles.title}>
        Thumbstamp
      </UnderlinedTitle>
      {hasExpired ? (
        <Notice
          icon="time-outline"
          title="Your session has ended"
          message="Sign in again to carry on."
          style={styles.notice}
        />
      ) : (
        <Text variant={isCompact ? 'bodySmall' : 'body'} color="textSecondary" align="center">
          Type a title. Get a thumbnail.{'\n'}Get a second opinion before you publish.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginBottom: spacing.xs },
  notice: { marginTop: spacing.xs },
  title: { alignSelf: 'center' },
});
