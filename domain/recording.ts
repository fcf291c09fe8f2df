/**
 * `recordings/{audioFileName}/parts/{index}`, which no client may read. A part holds `index` and
 * `bytes`. The parent document is written after its parts, and marks the recording as complete.
 */
export const RECORDING_COLLECTION = 'recordings';
export const RECORDING_PART_COLLECTION = 'parts';

/** The media type of each accepted file name extension. */
export const RECORDING_MEDIA_TYPES = new Map([
  ['.m4a', 'audio/mp4'],
  ['.mp3', 'audio/mpeg'],
]);
