import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsOnline } from '@/api/network';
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
export function ActionRow({ subtitle, loading = false, ...props }: ActionRowProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Card style={styles.card}>
      <ListRow
        {...props}
        subtitle={isOnline ? subtitle : 'Needs a connection.'}
        trailing={loading ? <ActivityIndicator color={colors.accent} /> : undefined}
        disabled={!isOnline || loading}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
