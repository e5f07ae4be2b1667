import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface StatusCardProps {
  icon: IconName;
  title: string;
  message: string;
  /** The card's action button. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A centered icon, title and message that explain why content is not shown. */
export function StatusCard({
  icon,
  title,
  message,
  children,
  style,
}: StatusCardProps): ReactElement {
  return (
    <Card style={[styles.card, style]}>
      <IconCircle name={icon} />
      <Text variant="subheading" role="heading" align="center">
        {title}
      </Text>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {message}
      </Text>
      {children ? <View style={styles.action}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
  action: { alignSelf: 'stretch', marginTop: spacing.md },
});
