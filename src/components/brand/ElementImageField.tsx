import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThumbnailFrame } from '@/components/thumbnail';
import { Chip, FieldError, Icon, Text, useIsLargeText } from '@/components/ui';
import type { PickedImage } from '@/device';
import { useImagePicker } from '@/hooks/useImagePicker';
import { placeholderArea, spacing } from '@/theme';

import { ElementImage } from './ElementImage';

// An incompressible RGBA PNG of this size is still under the upload limit.
const MAX_DIMENSION = 1080;

interface ElementImageFieldProps {
  image: PickedImage | null;
  /** The accepted formats and size. */
  fileRule: string;
  error?: string;
  disabled: boolean;
  onChange: (image: PickedImage) => void;
}

export function ElementImageField({
  image,
  fileRule,
  error,
  disabled,
  onChange,
}: ElementImageFieldProps): ReactElement {
  const { pickImage, isPicking, permissionDialog } = useImagePicker(MAX_DIMENSION);

  // The frame's height is fixed, so large text goes below it.
  const isLargeText = useIsLargeText();
  const fileHint = (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
    >{`${fileRule}.\nTransparency is kept.`}</Text>
  );

  async function chooseImage(): Promise<void> {
    if (disabled || isPicking) return;
    const pickedImage = await pickImage();
    if (pickedImage) onChange(pickedImage);
  }

  return (
    <View style={styles.field}>
      <ThumbnailFrame onPress={chooseImage} pressLabel={image ? 'Change image' : 'Choose an image'}>
        {image ? (
          <>
            <ElementImage source={{ uri: image.uri }} />
            <Chip icon="swap-horizontal" label="Change" style={styles.changeChip} />
          </>
        ) : (
          <View style={styles.prompt}>
            <Icon name="add-circle" size={40} color="accent" allowFontScaling={false} />
            <Text variant="subheading" align="center">
              Choose an image
            </Text>
            {!isLargeText && fileHint}
          </View>
        )}
      </ThumbnailFrame>
      {isLargeText && !image && fileHint}
      {error ? <FieldError message={error} /> : null}
      {permissionDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  prompt: { ...placeholderArea, flex: 1, gap: spacing.xs, padding: spacing.sm },
  changeChip: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
