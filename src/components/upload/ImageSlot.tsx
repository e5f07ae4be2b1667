import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getThumbnailTitle } from '@/components/thumbnail';
import { IconCircle, Text, Touchable, useIsLargeText } from '@/components/ui';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { ImageSelection } from '@/lib/imageSelection';
import { colors, imageArea, imageCard, placeholderArea, spacing } from '@/theme';

import { SelectionImage } from './SelectionImage';

interface ImageSlotProps {
  /** Names the slot, such as "Option A". */
  label: string;
  selection: ImageSelection | undefined;
  /** The ratio of the image area. An image of another ratio is letterboxed. */
  aspectRatio: number;
  /** Whether a picked image is being converted. */
  isLoading: boolean;
  onPress: () => void;
}

/** A form field that shows the chosen image, or invites the user to choose one. */
export function ImageSlot({
  label,
  selection,
  aspectRatio,
  isLoading,
  onPress,
}: ImageSlotProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  const title = selection?.thumbnail ? getThumbnailTitle(selection.thumbnail) : 'From Photos';

  return (
    <Touchable
      aria-label={selection ? `${label}: ${title}. Change image` : `${label}: choose an image`}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={styles.frame}
    >
      <View style={[styles.imageArea, { aspectRatio }, !selection && styles.emptyArea]}>
        {selection && !isLoading && <SelectionImage selection={selection} />}
        {isLoading && <ActivityIndicator color={colors.accent} />}
        {!selection && !isLoading && (
          <>
            <IconCircle name="add" diameter={isShortWindow ? 36 : undefined} />
            {!(isLargeText && isShortWindow) && (
              <Text variant="bodySmall" color="textSecondary" align="center">
                From Photos or your gallery
              </Text>
            )}
          </>
        )}
      </View>
      <View style={styles.caption}>
        <Text variant="frameCaption">{label}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.title}>
          {selection && !isLargeText ? title : ''}
        </Text>
        <Text variant="label" color="accent">
          {selection ? 'Change' : 'Choose'}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { ...imageCard, padding: spacing.sm },
  imageArea: { ...imageArea, justifyContent: 'center' },
  emptyArea: { ...placeholderArea, gap: spacing.sm },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: 2,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
