import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { Hero } from '../../ui/Hero';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { TextField } from '../../ui/TextField';
import type { FieldForm } from './useFieldForm';

interface FieldFormScreenProps extends ComponentProps<typeof Hero> {
  form: FieldForm;
  field: Omit<
    ComponentProps<typeof TextField>,
    'value' | 'errorMessage' | 'onChangeText' | 'onSubmitEditing'
  >;
  submitLabel: string;
  /** Shown below the submit button. */
  secondaryButton?: ReactNode;
  onBack?: () => void;
}

/** A screen that asks for one value. */
export function FieldFormScreen({
  form,
  field,
  submitLabel,
  secondaryButton,
  onBack,
  ...heroProps
}: FieldFormScreenProps): ReactElement {
  return (
    <ScrollScreen
      isForm
      onBack={onBack}
      footer={
        <>
          <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />
          {secondaryButton}
        </>
      }
    >
      <Hero {...heroProps} />
      <TextField
        {...field}
        value={form.input}
        errorMessage={form.errorMessage}
        onChangeText={form.setInput}
        onSubmitEditing={form.submitForm}
      />
    </ScrollScreen>
  );
}
