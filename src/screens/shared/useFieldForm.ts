import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

interface FieldFormOptions<Result> {
  initialInput: string;
  /** Returns null for invalid input. */
  parseInput: (input: string) => string | null;
  invalidMessage: string;
  submitValue: (value: string) => Promise<Result>;
  /** Not called if the user has left the screen. */
  onSuccess: (result: Result, value: string) => void;
  describeFailure: (error: unknown) => string;
}

export interface FieldForm {
  input: string;
  errorMessage: string | undefined;
  isSubmitting: boolean;
  setInput: (input: string) => void;
  submitForm: () => void;
}

/** A form with one field. A failure is shown under the field, and the input is kept. */
export function useFieldForm<Result>(options: FieldFormOptions<Result>): FieldForm {
  const [input, setInput] = useState(options.initialInput);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { mutate, isPending } = useMutation({
    mutationFn: options.submitValue,
    onError: (error) => setErrorMessage(options.describeFailure(error)),
    meta: { showsOwnError: true },
  });
  return {
    input,
    errorMessage,
    isSubmitting: isPending,
    setInput(text) {
      setInput(text);
      setErrorMessage(undefined);
    },
    submitForm() {
      const value = options.parseInput(input);
      setErrorMessage(value === null ? options.invalidMessage : undefined);
      if (value !== null && !isPending) {
        mutate(value, { onSuccess: options.onSuccess });
      }
    },
  };
}
