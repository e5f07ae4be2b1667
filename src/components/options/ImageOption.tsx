import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, Text, Touchable, useIsLargeText } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

const RING_OFFSET = 3;
const CHECK_SIZE = 22;

interface ImageOptionProps {
  role: 'radio' | 'checkbox';
  label: string;
  aspectRatio: number;
  checked: boolean;
  onPress: () => void;
  /** Fills the image area. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A labeled picture that gains a ring and a check mark when it is chosen. */
export function ImageOption({
  role,
  label,
  aspectRatio,
  checked,
  onPress,
  children,
  style,
}: ImageOptionProps): ReactElement {
  const lineCount = useIsLargeText() ? 2 : 1;

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      haptic="selection"
      onPress={onPress}
      style={[styles.option, style]}
    >
      <View aria-hidden>
        <View style={[styles.image, { aspectRatio }]}>{children}</View>
        {checked && (
          <>
            <View style={styles.ring} />
            <View style={styles.check}>
              <Icon name="checkmark" size={14} color="textInverse" allowFontScaling={false} />
            </View>
          </>
        )}
      </View>
      <View style={styles.label}>
        <Text
          variant="captionStrong"
          color={checked ? 'accent' : 'text'}
          align="center"
          numberOfLines={lineCount}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { gap: spacing.xs },
  // The label may overhang into the gap between options.
  label: { marginHorizontal: -spacing.xs },
  image: {
    width: '100%',
    borderRadius: radii.frame,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderRadius: radii.frame + RING_OFFSET,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  check: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.xs,
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
});
