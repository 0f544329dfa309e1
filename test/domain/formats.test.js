import { MEBIBYTE } from '../../src/constants/limits';
import { formatRecordingDate } from '../../src/domain/formatRecordingDate';
import {
  formatApproximateDuration,
  formatDuration,
  formatDurationInWords,
  formatFileSize,
} from '../../src/domain/formats';

it.each([
  [9970, '0:10'],
  [59_600, '1:00'],
  [1_800_000, '30:00'],
  [3_723_000, '1:02:03'],
  [null, null],
])('formatDuration(%j) is %j', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  [30, '30 seconds'],
  [61, '1 minute 1 second'],
  [120, '2 minutes'],
])('formatDurationInWords(%i) is "%s"', (totalSec, expectedText) => {
  expect(formatDurationInWords(totalSec)).toBe(expectedText);
});

it.each([
  [0, '0 s'],
  [119, '1 min'],
  [3600, '1 h'],
  [7830, '2 h 10 min'],
])('formatApproximateDuration(%i) is "%s"', (totalSec, expectedText) => {
  expect(formatApproximateDuration(totalSec)).toBe(expectedText);
});

it.each([
  [null, null],
  [1000, '1 MB'],
  [1536 * MEBIBYTE, '1.5 GB'],
])('formatFileSize(%j) is %j', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

it.each([
  ['2027-01-11T00:00', /^Today, 0?0:00$/],
  ['2027-01-10T23:59', /^Yesterday, 23:59$/],
  ['2027-01-08T20:02', /^8 Jan, 20:02$/],
  ['2026-01-11T20:02', /^11\/01\/26, 20:02$/],
])('formatRecordingDate shows local time %s as %s', (localTime, expectedPattern) => {
  expect(formatRecordingDate(new Date(localTime).toISOString())).toMatch(expectedPattern);
});
