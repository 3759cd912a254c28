import pLimit, { type LimitFunction } from 'p-limit';

import { createAnalyzer } from '../analysis/analyzer';
import {
  createDetectionRepository,
  type DetectionRepository,
} from '../detections/detection-repository';
import { createThreatActions, type ThreatActions } from '../detections/threat-actions';
import { createExclusions, type Exclusions } from '../exclusions/exclusions';
import type { ServiceContext } from '../service-context';
import type { ThreatDatabase } from '../threat-db/threat-database';
import { createFileCache } from './file-cache';
import { createFileChecker } from './file-checker';
import { createFileReader } from './file-reader';
import { createInstantCheck, type InstantCheck } from './instant-check';
import { createRecheck, type Recheck } from './recheck';
import { createScanHistory } from './scan-history';
import { createScanner, type Scanner } from './scanner';

export interface ScanServices {
  detections: DetectionRepository;
  /** Runs one action on a threat at a time. */
  enqueueAction: LimitFunction;
  exclusions: Exclusions;
  instantCheck: InstantCheck;
  recheck: Recheck;
  scanner: Scanner;
  threatActions: ThreatActions;
}

/** Everything that finds threats. The scan command uses it without the rest of the app. */
export function createScanServices(
  context: ServiceContext,
  threatDb: ThreatDatabase,
): ScanServices {
  const { platform } = context;
  const analyzer = createAnalyzer(platform, threatDb);
  const detections = createDetectionRepository(context);
  const exclusions = createExclusions(context);
  const fileCache = createFileCache(platform.sqlite);
  const reader = createFileReader(platform, analyzer, fileCache);
  const fileChecker = createFileChecker({ analyzer, detections, exclusions, reader, threatDb });
  const checkDependencies = { exclusions, fileCache, fileChecker };
  const actionDependencies = { detections, exclusions, enqueueAction: pLimit(1) };
  const threatActions = createThreatActions(context, { ...actionDependencies, reader });
  const scanHistory = createScanHistory(context);

  return {
    ...actionDependencies,
    instantCheck: createInstantCheck(context, checkDependencies),
    recheck: createRecheck(context, { ...checkDependencies, analyzer, detections, threatDb }),
    scanner: createScanner(context, { ...checkDependencies, scanHistory, threatActions, threatDb }),
    threatActions,
  };
}
