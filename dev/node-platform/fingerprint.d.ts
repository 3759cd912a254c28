import type { Stats } from 'node:fs';

export function getFingerprint(stats: Stats): string;
