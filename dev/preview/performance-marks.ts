/** The User Timing marks that bench/screens.ts reads. */
export const PERFORMANCE_MARKS = {
  modulesLoaded: 'modules-loaded',
  /** The stand-ins are restored. All later work is the app's. */
  deviceReady: 'device-ready',
  stateSaved: 'state-saved',
} as const;
