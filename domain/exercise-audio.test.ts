import { findCurrentLineIndex, formatAudioTime, formatFileSize } from './exercise-audio';

function createTranscript(startTimes: (number | null)[]) {
  return startTimes.map((startSec) => ({ speaker: '', en: '', zh: '', startSec, endSec: null }));
}

it.each([
  [0, -1],
  [0.5, 0],
  [3.9, 0],
  [3.99, 1],
  [60, 2],
])('at %d s the current line has index %d', (positionSec, expectedIndex) => {
  expect(findCurrentLineIndex(createTranscript([0.5, 4, 9]), positionSec)).toBe(expectedIndex);
});

it('has no current line in a transcript without timings', () => {
  expect(findCurrentLineIndex(createTranscript([null, null]), 5)).toBe(-1);
});

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [125, '2:05'],
])('formats %d s as %s', (durationSec, expectedText) => {
  expect(formatAudioTime(durationSec)).toBe(expectedText);
});

it.each([
  [0, '0 KB'],
  [180_200, '181 KB'],
  [999_500, '1.0 MB'],
  [13_240_000, '13.2 MB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
