import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card, Switch, Text } from '@/components/ui';
import { describeDefaultLimit, type ElementFormValues } from '@/lib/elementForm';
import { spacing } from '@/theme';

import type { BrandLibrary } from './useBrandLibrary';

interface ElementDefaultFieldProps {
  library: BrandLibrary;
  elementId?: string;
}

/** The `defaultOn` field of the enclosing FormProvider. */
export function ElementDefaultField({
  library,
  elementId,
}: ElementDefaultFieldProps): ReactElement {
  const {
    field: { value, onChange },
  } = useController<ElementFormValues, 'defaultOn'>({ name: 'defaultOn' });
  const limitMessage = value
    ? undefined
    : describeDefaultLimit(library.elements, library.config.limits, elementId);

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text variant="label">Always on</Text>
        <Text variant="caption" color="textSecondary">
          {limitMessage ?? 'Selected for each new thumbnail. You can still leave it out.'}
        </Text>
      </View>
      <Switch
        label="Always on"
        value={value}
        disabled={limitMessage !== undefined}
        onValueChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
