import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StyleProfile } from '@/api/types';
import { Card, Text, Touchable } from '@/components/ui';
import { spacing } from '@/theme';

import { BrandFontText } from './BrandFontText';
import { ColorStrip } from './ColorStrip';
import type { BrandLibrary } from './useBrandLibrary';

interface ProfileCardProps {
  profile: StyleProfile;
  library: BrandLibrary;
}

export function ProfileCard({ profile, library }: ProfileCardProps): ReactElement {
  const { moods, compositions } = library.config;
  const details = [
    moods.find(({ id }) => id === profile.mood)?.name,
    compositions.find(({ id }) => id === profile.composition)?.name,
  ];

  return (
    <Touchable
      aria-label={[profile.name, ...details].join(', ')}
      disabled={!library.canEdit}
      onPress={() => router.push(`/profile/${profile.id}`)}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text variant="subheading" numberOfLines={2}>
              {profile.name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {details.join(' · ')}
            </Text>
          </View>
          {profile.fonts.map((fontId) => (
            <BrandFontText key={fontId} fontId={fontId} size={22}>
              Aa
            </BrandFontText>
          ))}
        </View>
        {profile.colors.length > 0 && <ColorStrip colors={profile.colors} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: { flex: 1 },
});
