import { router } from 'expo-router';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useConfig } from '@/api/config';
import type { GenerateRequest, PlatformId } from '@/api/types';
import { PlatformOutline } from '@/components/platform/PlatformPicker';
import { Divider, ListRow, Sheet, Text } from '@/components/ui';
import { formatDimensions } from '@/lib/format';
import { createGenerateHref } from '@/lib/generateForm';
import { spacing } from '@/theme';

import { ActionRow } from './ActionRow';

/** Asks for a platform, then opens Generate filled in with `request` for it. */
export function OtherPlatformRow({ request }: { request: GenerateRequest }): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const platforms = useConfig().data?.platforms.filter(({ id }) => id !== request.platform);

  function openForm(platform: PlatformId): void {
    setIsSheetVisible(false);
    router.push(createGenerateHref({ ...request, platform }));
  }

  return (
    <>
      <ActionRow
        icon="crop-outline"
        title="Make for another platform"
        subtitle="Same title and style. Uses 1 generation."
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet visible={isSheetVisible} title="Where else?" onClose={() => setIsSheetVisible(false)}>
        <Text variant="bodySmall" color="textSecondary" style={styles.note}>
          We paint a new picture to fit, which uses 1 generation. You can check the details first.
        </Text>
        {platforms?.map((platform, index) => (
          <Fragment key={platform.id}>
            {index > 0 && <Divider />}
            <ListRow
              title={platform.name}
              subtitle={formatDimensions(platform.width, platform.height)}
              leading={
                <View style={styles.outline}>
                  <PlatformOutline platform={platform} />
                </View>
              }
              onPress={() => openForm(platform.id)}
            />
          </Fragment>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: spacing.sm },
  outline: { width: 40, alignItems: 'center' },
});
