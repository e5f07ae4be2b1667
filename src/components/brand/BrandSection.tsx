import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/network';
import {
  IconCircle,
  SectionHeader,
  showToast,
  Text,
  Touchable,
  type IconName,
} from '@/components/ui';
import { placeholderArea, radii, spacing } from '@/theme';

interface BrandSectionProps {
  title: string;
  itemCount: number;
  maxItemCount: number;
  canEdit: boolean;
  addLabel: string;
  onAdd: () => void;
  empty: { icon: IconName; title: string; message: string };
  children: ReactNode;
}

/** A titled list with its add action. While it is empty, it invites the first item. */
export function BrandSection({
  title,
  itemCount,
  maxItemCount,
  canEdit,
  addLabel,
  onAdd,
  empty,
  children,
}: BrandSectionProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (!canEdit && itemCount === 0) return null;

  function addItem(): void {
    if (itemCount < maxItemCount) onAdd();
    else showToast(`You have the maximum of ${maxItemCount}. Delete one to add another.`, 'info');
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={title}
        actionLabel={canEdit ? addLabel : undefined}
        actionDisabled={!isOnline}
        onAction={addItem}
      />
      {itemCount > 0 ? (
        children
      ) : (
        <Touchable disabled={!isOnline} onPress={addItem} style={styles.empty}>
          <IconCircle name={empty.icon} />
          <Text variant="subheading" align="center">
            {empty.title}
          </Text>
          <Text variant="bodySmall" color="textSecondary" align="center">
            {empty.message}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  empty: { ...placeholderArea, gap: spacing.xs, padding: spacing.xxl, borderRadius: radii.card },
});
