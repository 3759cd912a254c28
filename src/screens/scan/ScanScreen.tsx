import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { ScreenProps } from '../routes';
import { useServices } from '../shared/services-context';
import { ScanProgressView } from './ScanProgressView';
import { ScanResultView } from './ScanResultView';

/** One scan: its progress while it runs, then its result. */
export function ScanScreen({ route }: ScreenProps<'Scan'>): ReactElement {
  const { scanId } = route.params;
  const progress = useStore(useServices().scanner.progress, (current) =>
    current?.scanId === scanId ? current : null,
  );
  return progress ? <ScanProgressView progress={progress} /> : <ScanResultView scanId={scanId} />;
}
