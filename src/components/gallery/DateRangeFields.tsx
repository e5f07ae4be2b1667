import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, useIsLargeText } from '@/components/ui';
import { useDevice } from '@/device';
import { setRangeDate, type CustomDateRange } from '@/lib/dateRange';
import { formatDate } from '@/lib/format';
import { colors, radii, selectedBorder, sizes, spacing } from '@/theme';

const FIELDS = [
  { key: 'startDate', label: 'From' },
  { key: 'endDate', label: 'To' },
] as const;

type Field = (typeof FIELDS)[number];

interface DateRangeFieldsProps {
  value: CustomDateRange;
  onChange: (value: CustomDateRange) => void;
}

/** The two ends of a range, each of which opens the device's date picker. */
export function DateRangeFields({ value, onChange }: DateRangeFieldsProps): ReactElement {
  const { DatePicker } = useDevice();
  const isStacked = useIsLargeText();
  const [activeField, setActiveField] = useState<Field>();

  return (
    <View style={styles.container}>
      <View style={isStacked ? styles.container : styles.row}>
        {FIELDS.map((field) => (
          <Touchable
            key={field.key}
            aria-label={`${field.label}: ${formatDate(value[field.key])}`}
            aria-expanded={field === activeField}
            onPress={() => setActiveField(field === activeField ? undefined : field)}
            style={[
              styles.field,
              !isStacked && styles.rowField,
              field === activeField && selectedBorder,
            ]}
          >
            <View style={styles.fieldText}>
              <Text variant="caption" color="textSecondary">
                {field.label}
              </Text>
              <Text variant="label">{formatDate(value[field.key])}</Text>
            </View>
            <Icon name="calendar-outline" size={18} color="accent" />
          </Touchable>
        ))}
      </View>
      {activeField && (
        <DatePicker
          key={activeField.key}
          label={`${activeField.label} date`}
          value={value[activeField.key]}
          maximumDate={new Date()}
          onSelect={(date) => {
            setActiveField(undefined);
            onChange(setRangeDate(value, activeField.key, date));
          }}
          onDismiss={() => setActiveField(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  rowField: { flex: 1 },
  fieldText: { flex: 1 },
});
