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

/** Does not render again for progress. */
export function useRunningScanId(): string | undefined {
  return useStore(useServices().scanner.progress, (progress) => progress?.scanId);
}

/** Returns a function that starts a scan and shows it. With `replace`, Back skips the current screen. */
export function useScanStart(transition: 'navigate' | 'replace'): (request: ScanRequest) => void {
  const { scanner } = useServices();
  const navigation = useStackNavigation();
  return (request) => navigation[transition]('Scan', { scanId: scanner.startScan(request).scanId });
}
