import type { Platform } from '../../platform/platform';
import type { DetectionRepository } from '../detections/detection-repository';
import type { Exclusions } from '../exclusions/exclusions';
import type { QuarantineRepository } from './quarantine-repository';

export interface QuarantineDependencies {
  platform: Platform;
  items: QuarantineRepository;
  detections: DetectionRepository;
  exclusions: Exclusions;
}
