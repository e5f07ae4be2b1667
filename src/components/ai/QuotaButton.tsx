import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/network';
import { Button, type ButtonProps } from '@/components/ui';
import { useQuota } from '@/hooks/useQuota';
import { QUOTA_UNITS, type QuotaName } from '@/lib/quota';
import { openQuotaPaywall } from '@/services/aiRequest';
import { spacing } from '@/theme';

import { QuotaCaption } from './QuotaCaption';

interface QuotaButtonProps extends Omit<ButtonProps, 'dimmed' | 'detail'> {
  quota: QuotaName;
  /** When false, the button states its cost under `label`, and fits beside another button. */
  showCount?: boolean;
}

/** A button that spends quota. It opens the Paywall when none is left, and is disabled offline. */
export function QuotaButton({
  quota,
  label,
  showCount = true,
  disabled = false,
  onPress,
  ...props
}: QuotaButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const { remainingCount, isExhausted } = useQuota(quota);
  const hasCount = showCount && remainingCount !== undefined;
  const cost = isExhausted ? 'None left' : `Uses 1 ${QUOTA_UNITS[quota]}`;

  return (
    <View style={styles.container}>
      {showCount && <QuotaCaption quota={quota} />}
      <Button
        {...props}
        label={hasCount ? `${label} · ${remainingCount} left` : label}
        detail={showCount ? undefined : cost}
        accessibilityHint={isExhausted ? 'Opens the plans' : cost}
        disabled={!isOnline || (disabled && !isExhausted)}
        dimmed={isExhausted}
        onPress={isExhausted ? () => openQuotaPaywall(quota) : onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
