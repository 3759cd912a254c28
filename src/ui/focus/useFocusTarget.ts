import { type RefObject, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useFocusScope } from './focus-context';
import type { FocusPriority, FocusTarget } from './focus-manager';

interface FocusState {
  isFocused: boolean;
  /** A view passes this as `hasTVPreferredFocus`: its `focus()` does nothing in React Native 0.86. */
  isFocusRequested: boolean;
  onFocus: () => void;
  onBlur: () => void;
  reportPress: () => void;
}

/** Tracks a control's focus and, on a TV, registers the control with its screen or modal. */
export function useFocusTarget(priority: FocusPriority, isDisabled = false): FocusState {
  const scope = useFocusScope();
  const [isFocused, setIsFocused] = useState(false);
  const [isFocusRequested, setFocusRequested] = useState(false);
  const [target] = useState<FocusTarget>({ setFocusRequested });

  useLayoutEffect(
    () => (isDisabled ? undefined : scope?.addTarget(target, priority)),
    [scope, target, priority, isDisabled],
  );

  // A removed or disabled control loses the focus, not always with a blur event.
  useLayoutEffect(() => () => scope?.reportBlur(target), [scope, target, isDisabled]);
  if (isDisabled && isFocused) {
    setIsFocused(false);
  }

  return {
    isFocused,
    isFocusRequested,
    onFocus() {
      setIsFocused(true);
      scope?.reportFocus(target);
    },
    onBlur() {
      setIsFocused(false);
      scope?.reportBlur(target);
    },
    reportPress: () => scope?.selectTarget(target),
  };
}

interface InputFocusState {
  isFocused: boolean;
  inputProps: { ref: RefObject<TextInput | null>; onFocus: () => void; onBlur: () => void };
}

/** A `TextInput` has no `hasTVPreferredFocus`, but its `focus()` works. */
export function useInputFocusTarget(priority: FocusPriority): InputFocusState {
  const ref = useRef<TextInput>(null);
  const { isFocused, isFocusRequested, onFocus, onBlur } = useFocusTarget(priority);
  useEffect(() => {
    if (isFocusRequested) {
      ref.current?.focus();
    }
  }, [isFocusRequested]);
  return { isFocused, inputProps: { ref, onFocus, onBlur } };
}
