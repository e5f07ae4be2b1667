import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSessionStore } from '@/api/session';
import { Notice, Text, UnderlinedTitle } from '@/components/ui';
import { spacing } from '@/theme';

/** The app's name, above its tagline or the reason that the user must sign in again. */
export function WelcomeHeading(): ReactElement {
  const hasExpired = useSessionStore((state) => state.hasExpired);

  return (
    <View style={styles.heading}>
      <UnderlinedTitle variant="display" style={styles.title}>
        Thumbstamp
      </UnderlinedTitle>
      {hasExpired ? (
        <Notice icon="time-outline" title="Your session has ended" message="Sign in again to carry on." style={styles.notice} />
      ) : (
        <Text color="textSecondary" align="center">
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
