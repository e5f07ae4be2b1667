import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlatformId, Thumbnail } from '@/api/types';
import { FieldLabel, FontScaleContext } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

import {
  FacebookPost,
  InstagramGrid,
  TikTokGrid,
  TwitterProfile,
  YouTubeRow,
  type FeedLayoutProps,
} from './feedLayouts';

interface FeedDefinition {
  Layout: ComponentType<FeedLayoutProps>;
  context: string;
  description: string;
}

const FEEDS: Record<PlatformId, FeedDefinition> = {
  youtube: {
    Layout: YouTubeRow,
    context: 'Up next',
    description: 'At its size in a YouTube list, with the duration over the bottom right corner',
  },
  tiktok: {
    Layout: TikTokGrid,
    context: 'Profile grid',
    description: 'In a TikTok profile grid, which crops the top and bottom',
  },
  instagram: {
    Layout: InstagramGrid,
    context: 'Profile grid',
    description: 'In an Instagram profile grid, which crops the sides',
  },
  twitter: {
    Layout: TwitterProfile,
    context: 'Profile header',
    description: 'As an X header, with your profile photo over the bottom left corner',
  },
  facebook: {
    Layout: FacebookPost,
    context: 'Feed',
    description: 'As a post in the Facebook feed, uncropped',
  },
};

/** Shows the thumbnail at feed size, with the crop and overlays of its platform. */
export function FeedPreview({ thumbnail }: { thumbnail: Thumbnail }): ReactElement {
  const { Layout, context, description } = FEEDS[thumbnail.platform];
  return (
    <View style={styles.container}>
      <FieldLabel label="How viewers will see it" detail={context} />
      <View accessible role="img" aria-label={description} style={styles.feed}>
        {/* The layout is a picture of another app, so it ignores the system's text size. */}
        <FontScaleContext value={1}>
          <Layout thumbnail={thumbnail} />
        </FontScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  feed: { borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.feedBackground },
});
