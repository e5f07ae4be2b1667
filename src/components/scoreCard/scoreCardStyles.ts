import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { colors, radii } from '@/theme';

/** The card's width at a scale of 1. The other lengths are in the same unit. */
export const BASE_WIDTH = 350;
const CARD_PADDING = 20;
const FRAME_PADDING = 8;
const MIN_FRAME_SIDE = 110;
const MAX_IMAGE_WIDTH = BASE_WIDTH - 2 * (CARD_PADDING + FRAME_PADDING);
const MAX_IMAGE_HEIGHT = 250;
/** A narrower frame leaves room beside it, so the badge moves outward and covers less of it. */
const NARROW_IMAGE_WIDTH = 190;

type ViewName = 'card' | 'picture' | 'frame' | 'badge' | 'overall' | 'criterion' | 'criterionBar';
type TextName = 'text' | 'overallScore' | 'criterionLabel' | 'criterionScore' | 'credit';
type ScoreCardStyles = Record<ViewName, ViewStyle> &
  Record<TextName, TextStyle> & { image: ImageStyle };

export function createStyles(scale: number, imageAspectRatio: number): ScoreCardStyles {
  const imageWidth = Math.min(MAX_IMAGE_WIDTH, MAX_IMAGE_HEIGHT * imageAspectRatio);
  const badgeOverhang = imageWidth < NARROW_IMAGE_WIDTH ? 64 : 8;

  return {
    card: {
      width: BASE_WIDTH * scale,
      padding: CARD_PADDING * scale,
      paddingTop: 26 * scale,
      backgroundColor: colors.inverseSurface,
    },
    picture: { alignSelf: 'center' },
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: MIN_FRAME_SIDE * scale,
      minHeight: MIN_FRAME_SIDE * scale,
      padding: FRAME_PADDING * scale,
      borderRadius: radii.frame * scale,
      backgroundColor: colors.surface,
      transform: [{ rotate: '-2deg' }],
    },
    image: {
      width: imageWidth * scale,
      height: (imageWidth / imageAspectRatio) * scale,
      borderRadius: radii.image * scale,
      backgroundColor: colors.track,
    },
    badge: { position: 'absolute', right: -badgeOverhang * scale, bottom: -40 * scale },
    overall: {
      flexDirection: 'row',
      alignItems: 'baseline',
      gap: 8 * scale,
      marginTop: 14 * scale,
    },
    overallScore: { fontSize: 46 * scale, lineHeight: 60 * scale },
    text: { fontSize: 13.5 * scale, lineHeight: 20 * scale },
    criterion: { flexDirection: 'row', alignItems: 'center', marginTop: 6 * scale },
    criterionLabel: { width: 130 * scale },
    criterionBar: { flex: 1, height: 8 * scale },
    criterionScore: { width: 40 * scale },
    credit: { marginTop: 16 * scale, fontSize: 16 * scale, lineHeight: 22 * scale },
  };
}
