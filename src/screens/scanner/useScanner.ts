import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Scan, ScanRequest } from '../../services/scanner/scan';
import { useStackNavigation } from '../routes';
import { useServices } from '../shared/services-context';
import { useServiceQuery } from '../shared/useServiceQuery';

/** Newest first, without the running scan. */
export function useFinishedScans(): UseQueryResult<Scan[]> {
  return useServiceQuery(['scans', 'finished'], async ({ scanner }) =>
    (await scanner.listScans()).filter(({ state }) => state !== 'running'),
  );
}

/** The newest scan that ran to its end. */
export function findLastCompletedScan(scans: readonly Scan[]): Scan | undefined {
  return scans.find(({ state }) => state === 'completed');
}

/** Does not render again for progress. */
export function useRunningScanId(): string | undefined {
  return useStore(useServices().scanner.progress, (progress) => progress?.scanId);
}

/** Returns a function that starts a scan and shows it. With `replace`, Back skips the current screen. */
export function useScanStart(transition: 'navigate' | 'replace'): (request: ScanRequest) => void {
  const { scanner } = useServices();
  const navigation = useStackNavigation();
  return (request) => {
    const { scanId } = scanner.startScan(request);
    if (transition === 'replace') {
      navigation.replace('Scan', { scanId });
    } else {
      navigation.navigate('Scan', { scanId });
    }
  };
}
