import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Element } from '@/api/types';
import { ElementImage } from '@/components/brand/ElementImage';
import { ImageOption } from '@/components/options/ImageOption';
import { Card, ListRow, showToast, Switch, useFontScale } from '@/components/ui';
import { selectElements } from '@/lib/generateForm';
import { spacing } from '@/theme';

const LABEL = 'Use my elements';
const OPTION_WIDTH = 84;

interface ElementPickerProps {
  elements: Element[];
  maxCount: number;
  /** Null selects the default-on elements. */
  value: string[] | null;
  onChange: (elementIds: string[] | null) => void;
}

/** Names the elements that a generation will use, and lets the user change them. */
export function ElementPicker({
  elements,
  maxCount,
  value,
  onChange,
}: ElementPickerProps): ReactElement {
  const optionWidth = OPTION_WIDTH * Math.max(useFontScale(), 1);
  const selectedElements = selectElements(elements, value);
  const selectedIds = selectedElements.map(({ id }) => id);
  const [wasTurnedOn, setWasTurnedOn] = useState(false);
  const isOn = wasTurnedOn || selectedIds.length > 0;
  const emptySummary = isOn ? 'Tap the ones to add.' : 'No logos, overlays or motifs.';
  const names = selectedElements.map(({ name }) => name).join(', ');

  function toggleAll(shouldUse: boolean): void {
    setWasTurnedOn(shouldUse);
    onChange(shouldUse ? null : []);
  }

  function toggleElement(elementId: string): void {
    setWasTurnedOn(true);
    if (selectedIds.includes(elementId)) {
      onChange(selectedIds.filter((id) => id !== elementId));
    } else if (selectedIds.length < maxCount) {
      onChange([...selectedIds, elementId]);
    } else {
      showToast(`A thumbnail takes up to ${maxCount} elements`, 'info');
    }
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={LABEL}
        subtitle={names ? `Adds ${names}` : emptySummary}
        trailing={<Switch label={LABEL} value={isOn} onValueChange={toggleAll} />}
      />
      {isOn && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
        >
          {elements.map((element) => (
            <ImageOption
              key={element.id}
              role="checkbox"
              label={element.name}
              aspectRatio={3 / 2}
              checked={selectedIds.includes(element.id)}
              onPress={() => toggleElement(element.id)}
              style={{ width: optionWidth }}
            >
              <ElementImage element={element} />
            </ImageOption>
          ))}
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  strip: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
  stripContent: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
