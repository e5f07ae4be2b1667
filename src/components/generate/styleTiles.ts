import type { ImageRequireSource } from 'react-native';

import type { StyleId } from '@/api/types';

/** A sample thumbnail of each style, at 16:9. */
export const STYLE_TILES: Record<StyleId, ImageRequireSource> = {
  modern: require('../../../assets/styles/modern.jpg'),
  gaming: require('../../../assets/styles/gaming.jpg'),
  cinematic: require('../../../assets/styles/cinematic.jpg'),
  vlog: require('../../../assets/styles/vlog.jpg'),
  reaction: require('../../../assets/styles/reaction.jpg'),
  educational: require('../../../assets/styles/educational.jpg'),
  retro: require('../../../assets/styles/retro.jpg'),
  tech: require('../../../assets/styles/tech.jpg'),
  food: require('../../../assets/styles/food.jpg'),
  travel: require('../../../assets/styles/travel.jpg'),
  fitness: require('../../../assets/styles/fitness.jpg'),
  podcast: require('../../../assets/styles/podcast.jpg'),
};
