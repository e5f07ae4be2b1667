import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Card, ListRow, type IconName } from '@/components/ui';
import { colors } from '@/theme';

interface ActionRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  loading?: boolean;
  onPress: () => void;
}

/** A card with one action that needs the server. Offline, it is disabled and says why. */
export function ActionRow({ loading = false, ...props }: ActionRowProps): ReactElement {
  return (
    <Card style={styles.card}>
      <ListRow
        {...props}
        requiresConnection
        trailing={loading ? <ActivityIndicator color={colors.accent} /> : undefined}
        disabled={loading}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
