import type { ViewProps } from 'react-native';

export interface ProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function getProgressAccessibilityProps({ label, fraction }: ProgressProps): ViewProps {
  return {
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.floor(fraction * 100),
  };
}
