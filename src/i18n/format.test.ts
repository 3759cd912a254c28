import { formatAge, formatDuration, formatPercent, formatSize } from './format';

it.each([
  [0, '0 B'],
  [999, '999 B'],
  [1000, '1 KB'],
  [1_250_000, '1.3 MB'],
  [999_600, '1 MB'],
  [126_400_000, '126 MB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatSize(sizeBytes)).toBe(expected);
});

it.each([
  [-5000, '1 s'],
  [59_600, '1 min 0 s'],
  [161_000, '2 min 41 s'],
  [3_900_000, '1 h 5 min'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  ['2027-01-10T11:59:30', 'Just now'],
  ['2027-01-10T11:55:00', '5 min ago'],
  ['2027-01-10T09:30:00', '2 h ago'],
  ['2027-01-09T08:00:00', 'Yesterday'],
  ['2027-01-04T08:00:00', '4 Jan'],
  ['2026-12-24T08:00:00', '24 Dec 2026'],
  ['2027-01-12T08:00:00', '12 Jan'],
])('formats the age of %s as %s', (localTime, expected) => {
  expect(formatAge(Date.parse(localTime), Date.parse('2027-01-10T12:00:00'))).toBe(expected);
});

it('does not round an unfinished fraction up to 100%', () => {
  expect(formatPercent(0.999)).toBe('99%');
});
