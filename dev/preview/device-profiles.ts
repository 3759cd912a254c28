import type { DeviceInfo } from '../../src/platform/platform';

/** Sizes are in density-independent pixels. */
export interface DeviceProfile {
  id: 'phone' | 'tablet' | 'tv';
  label: string;
  kind: DeviceInfo['kind'];
  width: number;
  height: number;
  cornerRadius: number;
  insets: { top: number; bottom: number };
}

export const DEVICE_PROFILES: readonly DeviceProfile[] = [
  {
    id: 'phone',
    label: 'Phone',
    kind: 'phone',
    width: 390,
    height: 844,
    cornerRadius: 36,
    insets: { top: 36, bottom: 24 },
  },
  {
    id: 'tablet',
    label: 'Tablet',
    kind: 'phone',
    width: 1280,
    height: 800,
    cornerRadius: 20,
    insets: { top: 24, bottom: 24 },
  },
  {
    id: 'tv',
    label: 'TV',
    kind: 'tv',
    width: 960,
    height: 540,
    cornerRadius: 2,
    insets: { top: 0, bottom: 0 },
  },
];
