import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { SearchField } from '../../ui/SearchField';
import { SectionTitle } from '../../ui/SectionTitle';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING } from '../../ui/tokens';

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

/** Tonal buttons of equal rank, which wrap when they do not fit. */
export function ActionBar({
  actions,
}: {
  actions: (Action & { icon: LucideIcon; isDisabled?: boolean })[];
}): ReactElement {
  return (
    <View style={styles.actions}>
      {actions.map((action) => (
        <Button key={action.label} variant="tonal" size="small" style={styles.action} {...action} />
      ))}
    </View>
  );
}

interface SearchBarProps extends ComponentProps<typeof SearchField> {
  button: ComponentProps<typeof IconButton>;
}

export function SearchBar({ button, ...fieldProps }: SearchBarProps): ReactElement {
  return (
    <View style={styles.searchBar}>
      <View style={styles.search}>
        <SearchField {...fieldProps} />
      </View>
      <IconButton variant="card" {...button} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  action: { flexGrow: 1, minWidth: '45%' },
  searchBar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  search: { flex: 1 },
});
