import { millisecondsInDay } from 'date-fns/constants';

import { countTrialDaysLeft, getLicenseState } from './license-state';

const CHECKED_AT = Date.UTC(2027, 0, 11);
const TRIAL_CHECK = {
  status: 'none',
  checkedAt: CHECKED_AT,
  trialEndsAt: CHECKED_AT + 10 * millisecondsInDay,
};

const addDays = (dayCount) => CHECKED_AT + dayCount * millisecondsInDay;

it.each([
  ['active', 30, 'active'],
  ['active', 31, 'unverified'],
  ['active', -30, 'active'],
  ['active', -31, 'unverified'],
  ['none', 20, 'trial'],
  ['expired', -20, 'trial_ended'],
  ['revoked', -20, 'revoked'],
])('reads status %s at %i days from its check as %s', (status, dayCount, expectedState) => {
  expect(getLicenseState({ ...TRIAL_CHECK, status }, addDays(dayCount))).toBe(expectedState);
});

it.each([
  [0, 10],
  [20, 1],
  [-400, 30],
])('at %i days from the check, counts %i trial days', (dayCount, expectedCount) => {
  expect(countTrialDaysLeft(TRIAL_CHECK, addDays(dayCount))).toBe(expectedCount);
});
