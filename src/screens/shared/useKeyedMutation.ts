import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

interface KeyedMutation {
  /** Runs `operation` unless one with the same key is running. A failure is shown as a toast. */
  runOperation: (key: string, operation: () => Promise<unknown>) => void;
  isRunning: (key: string) => boolean;
}

/** Runs the actions of a list's items. Their busy state lives here because item views are recycled. */
export function useKeyedMutation(): KeyedMutation {
  const [runningKeys, setRunningKeys] = useState<readonly string[]>([]);
  const { mutate } = useMutation({
    mutationFn: ({ operation }: { key: string; operation: () => Promise<unknown> }) => operation(),
    onSettled: (_result, _error, { key }) =>
      setRunningKeys((keys) => keys.filter((runningKey) => runningKey !== key)),
  });
  return {
    isRunning: (key) => runningKeys.includes(key),
    runOperation(key, operation) {
      if (!runningKeys.includes(key)) {
        setRunningKeys((keys) => [...keys, key]);
        mutate({ key, operation });
      }
    },
  };
}
