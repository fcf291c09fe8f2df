import type { TranscriptLine } from './content/exercise';

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;
/** A player reports a position slightly before the one that it was asked to seek to. */
const LINE_START_TOLERANCE_SEC = 0.05;

/** Returns the index of the last line that has started, or -1 when there is none. */
export function findCurrentLineIndex(transcript: TranscriptLine[], positionSec: number): number {
  return transcript
    .map(({ startSec }) => startSec !== null && startSec <= positionSec + LINE_START_TOLERANCE_SEC)
    .lastIndexOf(true);
}

/** Formats as `m:ss`. */
export function formatAudioTime(durationSec: number): string {
  const seconds = Math.floor(durationSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes * BYTES_PER_KILOBYTE < BYTES_PER_MEGABYTE) return `${kilobytes} KB`;
  return `${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}
