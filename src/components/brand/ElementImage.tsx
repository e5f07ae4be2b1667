import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Element } from '@/api/types';
import { StoredImage } from '@/components/thumbnail';
import { BackgroundPattern } from '@/components/ui';
import { colors } from '@/theme';

type ElementImageProps = { element: Pick<Element, 'imageKey'> } | { source: ImageSource };

/** A stored element or a local image, on a checkerboard. It fills its parent. */
export function ElementImage(props: ElementImageProps): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      <BackgroundPattern variant="checkerboard" />
      {'element' in props ? (
        <StoredImage imageKey={props.element.imageKey} contentFit="contain" style={styles.image} />
      ) : (
        <Image source={props.source} contentFit="contain" style={styles.image} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  image: { width: '76%', height: '72%' },
});
