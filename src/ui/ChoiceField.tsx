import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from './SectionTitle';
import { SegmentedControl } from './SegmentedControl';
import { SPACING } from './tokens';

interface ChoiceFieldProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A segmented control with a visible label. */
export function ChoiceField<Value>({
  values,
  getLabel,
  ...props
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <View style={styles.field}>
      <SectionTitle>{props.label}</SectionTitle>
      <SegmentedControl
        {...props}
        options={values.map((value) => ({ value, label: getLabel(value) }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
