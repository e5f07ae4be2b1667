import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUpdateElement } from '@/api/brand';
import { describeError } from '@/api/errors';
import { useIsOnline } from '@/api/network';
import type { Element } from '@/api/types';
import { showToast, Switch, Text, Touchable } from '@/components/ui';
import { describeDefaultLimit, ELEMENT_KINDS } from '@/lib/elementForm';
import { imageArea, imageCard, spacing } from '@/theme';

import { ElementImage } from './ElementImage';
import type { BrandLibrary } from './useBrandLibrary';

interface ElementCardProps {
  element: Element;
  library: BrandLibrary;
}

export function ElementCard({ element, library }: ElementCardProps): ReactElement {
  const isOnline = useIsOnline();
  const update = useUpdateElement(element.id);
  const isDefaultOn = (update.isPending ? update.variables.defaultOn : element.defaultOn) ?? false;
  const kindName = ELEMENT_KINDS[element.kind].name;

  function changeDefault(defaultOn: boolean): void {
    if (update.isPending) return;
    const limitMessage = describeDefaultLimit(library.elements, library.config.limits, element.id);
    if (defaultOn && limitMessage) {
      showToast(limitMessage, 'info');
      return;
    }
    update.mutate(
      { defaultOn },
      { onError: (error) => showToast(`Not saved. ${describeError(error).message}`, 'error') },
    );
  }

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={`${element.name}, ${kindName}`}
        disabled={!library.canEdit}
        onPress={() => router.push(`/element/${element.id}`)}
      >
        <View style={styles.image}>
          <ElementImage element={element} />
        </View>
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {element.name}
        </Text>
      </Touchable>
      <View style={styles.footer}>
        <Text variant="caption" color="textSecondary" style={styles.kind}>
          {isDefaultOn && library.canEdit ? `${kindName} · Always on` : kindName}
        </Text>
        {library.canEdit && (
          <View style={styles.switch}>
            <Switch
              label={`Always use ${element.name}`}
              value={isDefaultOn}
              disabled={!isOnline}
              onValueChange={changeDefault}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...imageCard, flex: 1, padding: 6 },
  image: { ...imageArea, aspectRatio: 1.4 },
  name: { paddingTop: spacing.sm, paddingHorizontal: 2 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: 2 },
  kind: { flex: 1 },
  switch: { marginVertical: -spacing.sm },
});
