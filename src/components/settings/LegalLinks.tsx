import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, showToast } from '@/components/ui';
import { useDevice } from '@/device';
import { spacing } from '@/theme';

/** Opens the terms and the privacy policy whose addresses the build has; nothing if it has none. */
export function LegalLinks(): ReactElement | null {
  const device = useDevice();
  const { termsUrl, privacyUrl } = Constants.expoConfig?.extra ?? {};
  if (!termsUrl && !privacyUrl) return null;

  function openPage(url: string): void {
    device.openExternalPage(url).catch(() => showToast("Couldn't open your browser.", 'error'));
  }

  return (
    <View style={styles.row}>
      {termsUrl && (
        <Button
          variant="link"
          role="link"
          label="Terms of use"
          onPress={() => openPage(termsUrl)}
        />
      )}
      {privacyUrl && (
        <Button
          variant="link"
          role="link"
          label="Privacy policy"
          onPress={() => openPage(privacyUrl)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xxl },
});
