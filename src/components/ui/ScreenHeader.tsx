import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/lib/navigateBack';
import { sizes, spacing } from '@/theme';

import { useIsLargeText } from './fontScale';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { UnderlinedTitle } from './UnderlinedTitle';

export type HeaderVariant = 'tab' | 'back' | 'close';

interface ScreenHeaderProps {
  variant: HeaderVariant;
  title?: string;
  trailing?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  variant,
  title,
  trailing,
  onBack = navigateBack,
}: ScreenHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.header, variant === 'tab' && styles.tabHeader]}>
      {variant !== 'tab' && (
        <IconButton
          icon={variant === 'back' ? 'chevron-back' : 'close'}
          label={variant === 'back' ? 'Back' : 'Close'}
          onPress={onBack}
          style={styles.navigationButton}
        />
      )}
      <View style={variant === 'tab' ? styles.tabTitle : styles.title}>
        {title && variant === 'tab' ? <UnderlinedTitle>{title}</UnderlinedTitle> : null}
        {title && variant !== 'tab' ? (
          <Text variant="heading" role="heading" numberOfLines={isLargeText ? 2 : 1}>
            {title}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget + spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  navigationButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  title: { flex: 1 },
  // A tab's title is one word, so `trailing` moves below it when both do not fit.
  tabHeader: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  tabTitle: { flexGrow: 1 },
});
