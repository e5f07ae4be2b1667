import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  FadeIn,
  Notice,
  QueryFallback,
  RefreshErrorNotice,
  Screen,
  Skeleton,
  SkeletonGroup,
  useIsSingleColumn,
} from '@/components/ui';
import { radii, spacing } from '@/theme';

import { BrandLockedState } from './BrandLockedState';
import { BrandSection } from './BrandSection';
import { ElementCard } from './ElementCard';
import { ProfileCard } from './ProfileCard';
import { useBrandLibrary, type BrandLibrary } from './useBrandLibrary';

const GRID_GAP = spacing.sm + 2;

export function BrandScreen(): ReactElement {
  const { library, pendingQuery, refreshQuery } = useBrandLibrary();
  return (
    <Screen
      header="tab"
      title="Brand"
      onRefresh={refreshQuery.refetch}
      offlineMessage="You're offline. Connect to make changes."
    >
      {library && <RefreshErrorNotice query={refreshQuery} />}
      {library ? (
        <BrandLists library={library} />
      ) : (
        <QueryFallback query={pendingQuery} skeleton={<BrandSkeleton />} />
      )}
    </Screen>
  );
}

function BrandLists({ library }: { library: BrandLibrary }): ReactElement {
  const { profiles, elements, canEdit, config } = library;
  const cellStyle = [styles.cell, useIsSingleColumn() && styles.fullWidthCell];
  if (!canEdit && profiles.length + elements.length === 0) {
    return <BrandLockedState reason="profiles" />;
  }

  return (
    <>
      {!canEdit && (
        <Notice
          icon="lock-closed-outline"
          title="Saved, but read-only"
          message="Your profiles and elements are safe. Editing them and using them in Generate needs Pro."
          actionLabel="Upgrade to Pro"
          onAction={() => router.push('/paywall?reason=profiles')}
        />
      )}
      <BrandSection
        title="Style profiles"
        itemCount={profiles.length}
        maxItemCount={config.limits.profiles}
        canEdit={canEdit}
        addLabel="New profile"
        onAdd={() => router.push('/profile/new')}
        empty={{
          icon: 'color-palette-outline',
          title: "Save your channel's look",
          message: 'Pick your colors, fonts and mood once. They show up as a style in Generate.',
        }}
      >
        {profiles.map((profile, index) => (
          <FadeIn key={profile.id} index={index}>
            <ProfileCard profile={profile} library={library} />
          </FadeIn>
        ))}
      </BrandSection>
      <BrandSection
        title="Elements"
        itemCount={elements.length}
        maxItemCount={config.limits.elements}
        canEdit={canEdit}
        addLabel="Add element"
        onAdd={() => router.push('/element/new')}
        empty={{
          icon: 'shapes-outline',
          title: 'Bring your logo',
          message: 'Upload logos, overlays and motifs to work into your thumbnails.',
        }}
      >
        <View style={styles.grid}>
          {elements.map((element, index) => (
            <FadeIn key={element.id} index={index} style={cellStyle}>
              <ElementCard element={element} library={library} />
            </FadeIn>
          ))}
        </View>
      </BrandSection>
    </>
  );
}

function BrandSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading your brand" style={styles.skeleton}>
      <Skeleton width={120} height={24} />
      <Skeleton height={116} radius={radii.card} />
      <Skeleton height={116} radius={radii.card} />
      <Skeleton width={90} height={24} />
      <View style={styles.grid}>
        {[0, 1].map((index) => (
          <View key={index} style={styles.cell}>
            <Skeleton aspectRatio={1} radius={radii.frame} />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GRID_GAP / 2 },
  cell: { width: '50%', padding: GRID_GAP / 2 },
  fullWidthCell: { width: '100%' },
  skeleton: { gap: spacing.md },
});
