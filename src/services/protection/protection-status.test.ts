import { getProtectionStatus, MAX_DATABASE_AGE_MS } from './protection-status';

const FACTS = {
  pendingThreatCount: 0,
  checkState: 'complete',
  hasDatabase: true,
  lastCheckedAt: 0,
  currentTime: 0,
  realtimeState: 'running',
};

it.each([
  ['protected', 'with a database checked 72 h ago', { currentTime: MAX_DATABASE_AGE_MS }],
  ['database_outdated', 'after 72 h', { currentTime: MAX_DATABASE_AGE_MS + 1 }],
  ['database_outdated', 'without a database', { hasDatabase: false }],
  ['database_outdated', 'after the clock was set back', { currentTime: -MAX_DATABASE_AGE_MS }],
  ['at_risk', 'with a threat and no database', { pendingThreatCount: 1, hasDatabase: false }],
  ['at_risk', 'until lost detections are found again', { checkState: 'rechecking' }],
  ['at_risk', 'after a check has failed', { checkState: 'failed' }],
  ['at_risk', 'while the service is stopped', { realtimeState: 'stopped' }],
  [
    'database_outdated',
    'before real-time protection counts',
    { hasDatabase: false, realtimeState: 'off' },
  ],
])('is %s %s', (expectedStatus, _description, facts) => {
  expect(getProtectionStatus({ ...FACTS, ...facts })).toBe(expectedStatus);
});
