import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card, ListRow, Switch } from '@/components/ui';
import { describeDefaultLimit, type ElementFormValues } from '@/lib/elementForm';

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
      <ListRow
        title="Always on"
        subtitle={limitMessage ?? 'Selected for each new thumbnail. You can still leave it out.'}
        trailing={
          <Switch
            label="Always on"
            value={value}
            disabled={limitMessage !== undefined}
            onValueChange={onChange}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
