import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import type { StyleId } from '@/api/types';
import { STYLE_TILES } from '@/components/generate/styleTiles';
import { GradeBadge } from '@/components/score';
import { ThumbnailFrame } from '@/components/thumbnail';
import { FadeIn, useFontScale } from '@/components/ui';

const DESIGN_WIDTH = 390;
const DESIGN_HEIGHT = 320;
/** The window height that the title, the form and the system bars need at normal text size. */
const RESERVED_HEIGHT = 400;
const MIN_SCALE = 0.42;
const MAX_SCALE = 1.1;

/** Three sample thumbnails, scaled so that the form below stays in view on a small phone. */
export function WelcomeCollage(): ReactElement {
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const heightScale = Math.max((height - RESERVED_HEIGHT * fontScale) / DESIGN_HEIGHT, MIN_SCALE);
  const scale = Math.min(width / DESIGN_WIDTH, heightScale, MAX_SCALE);

  return (
    <View aria-hidden style={[styles.container, { height: DESIGN_HEIGHT * scale }]}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <Sample index={0} styleId="gaming" rotation={-8} style={styles.left} />
        <Sample index={1} styleId="food" rotation={6} style={styles.right} />
        <Sample
          index={2}
          styleId="cinematic"
          rotation={-2}
          style={styles.front}
          badge={
            <View style={styles.badge}>
              <GradeBadge letter="S" score={96} size="large" />
            </View>
          }
        />
      </View>
    </View>
  );
}

interface SampleProps {
  index: number;
  styleId: StyleId;
  rotation: number;
  style: ViewStyle;
  badge?: ReactNode;
}

function Sample({ index, styleId, rotation, style, badge }: SampleProps): ReactElement {
  return (
    <FadeIn index={index} style={style}>
      <ThumbnailFrame rotation={rotation} decorated={Boolean(badge)} badge={badge}>
        <Image source={STYLE_TILES[styleId]} alt="" style={StyleSheet.absoluteFill} />
      </ThumbnailFrame>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  canvas: { width: DESIGN_WIDTH, height: DESIGN_HEIGHT },
  left: { position: 'absolute', top: 20, left: 16, width: 218 },
  right: { position: 'absolute', top: 46, right: 14, width: 206 },
  front: { position: 'absolute', top: 136, left: 54, width: 266 },
  badge: { transform: [{ translateX: 28 }, { translateY: -8 }, { scale: 0.82 }] },
});
