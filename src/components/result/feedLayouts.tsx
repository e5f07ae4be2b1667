import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Thumbnail } from '@/api/types';
import { getThumbnailTitle, StoredImage } from '@/components/thumbnail';
import { Icon, Text, type IconName } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

const YOUTUBE_LIST_WIDTH = 168;
const PROFILE_GRID_ASPECT_RATIO = 3 / 4;

export interface FeedLayoutProps {
  thumbnail: Thumbnail;
}

export function YouTubeRow({ thumbnail }: FeedLayoutProps): ReactElement {
  return (
    <View style={styles.youtubeRow}>
      <FeedImage thumbnail={thumbnail} style={styles.youtubeImage}>
        <View style={styles.duration}>
          <FeedText strong>12:04</FeedText>
        </View>
      </FeedImage>
      <View style={styles.text}>
        <FeedText strong numberOfLines={3}>
          {getThumbnailTitle(thumbnail)}
        </FeedText>
        <FeedText>Your channel</FeedText>
        <FeedText>Just now</FeedText>
      </View>
    </View>
  );
}

export function TikTokGrid({ thumbnail }: FeedLayoutProps): ReactElement {
  return (
    <ProfileGrid thumbnail={thumbnail} tabIcons={['apps', 'repeat', 'heart-outline']}>
      <View style={styles.playCount}>
        <Icon name="play-outline" size={12} color="feedText" />
        <FeedText strong>0</FeedText>
      </View>
    </ProfileGrid>
  );
}

export function InstagramGrid({ thumbnail }: FeedLayoutProps): ReactElement {
  return (
    <ProfileGrid thumbnail={thumbnail} tabIcons={['grid', 'film-outline', 'person-outline']} />
  );
}

export function TwitterProfile({ thumbnail }: FeedLayoutProps): ReactElement {
  return (
    <>
      <FeedImage thumbnail={thumbnail} />
      <View style={styles.twitterProfile}>
        <Avatar size={68} style={styles.twitterAvatar} />
        <View style={styles.text}>
          <FeedText strong>Your name</FeedText>
          <FeedText>@yourhandle</FeedText>
        </View>
      </View>
    </>
  );
}

export function FacebookPost({ thumbnail }: FeedLayoutProps): ReactElement {
  return (
    <>
      <View style={styles.facebookHeader}>
        <Avatar size={32} />
        <View style={styles.text}>
          <FeedText strong>Your page</FeedText>
          <FeedText>Just now</FeedText>
        </View>
        <Icon name="ellipsis-horizontal" size={16} color="feedTextSecondary" />
      </View>
      <FeedImage thumbnail={thumbnail} />
      <IconRow names={['thumbs-up-outline', 'chatbubble-outline', 'arrow-redo-outline']} />
    </>
  );
}

interface ProfileGridProps extends FeedLayoutProps {
  tabIcons: IconName[];
  children?: ReactNode;
}

function ProfileGrid({ thumbnail, tabIcons, children }: ProfileGridProps): ReactElement {
  return (
    <>
      <IconRow names={tabIcons} />
      <View style={styles.grid}>
        <View style={styles.gridCell} />
        <FeedImage thumbnail={thumbnail} style={styles.gridCell}>
          {children}
        </FeedImage>
        <View style={styles.gridCell} />
      </View>
    </>
  );
}

interface FeedImageProps extends FeedLayoutProps {
  /** An `aspectRatio` here crops the image around its center. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function FeedImage({ thumbnail, style, children }: FeedImageProps): ReactElement {
  return (
    <View style={[styles.image, { aspectRatio: thumbnail.width / thumbnail.height }, style]}>
      <StoredImage
        imageKey={thumbnail.imageKey}
        previewKey={thumbnail.previewKey}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

interface FeedTextProps {
  strong?: boolean;
  numberOfLines?: number;
  children: string;
}

function FeedText({ strong, numberOfLines = 1, children }: FeedTextProps): ReactElement {
  return (
    <Text
      variant={strong ? 'captionStrong' : 'caption'}
      color={strong ? 'feedText' : 'feedTextSecondary'}
      numberOfLines={numberOfLines}
    >
      {children}
    </Text>
  );
}

function Avatar({ size, style }: { size: number; style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[styles.avatar, { width: size, height: size }, style]}>
      <Icon name="person" size={size / 2} color="feedTextSecondary" />
    </View>
  );
}

function IconRow({ names }: { names: IconName[] }): ReactElement {
  return (
    <View style={styles.iconRow}>
      {names.map((name) => (
        <Icon key={name} name={name} size={16} color="feedTextSecondary" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { overflow: 'hidden', backgroundColor: colors.feedSurface },
  text: { flex: 1 },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.feedSurface,
  },
  iconRow: { flexDirection: 'row', justifyContent: 'space-around', paddingVertical: spacing.md },
  youtubeRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
  },
  youtubeImage: { width: YOUTUBE_LIST_WIDTH, borderRadius: radii.frame },
  duration: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.image,
    backgroundColor: colors.imageScrim,
  },
  grid: { flexDirection: 'row', gap: 2, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  gridCell: {
    flex: 1,
    aspectRatio: PROFILE_GRID_ASPECT_RATIO,
    backgroundColor: colors.feedSurface,
  },
  playCount: {
    position: 'absolute',
    left: spacing.xs,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  twitterProfile: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  twitterAvatar: { marginTop: -42, borderWidth: 3, borderColor: colors.feedBackground },
  facebookHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
});
