import path from 'node:path';

import type { TranscriptLine } from '@/domain/content/exercise';
import { RECORDING_MEDIA_TYPES } from '@/domain/recording';

import type { ListeningSource } from './exercise-schemas';
import {
  createSpeechScript,
  getGeneratedPaths,
  hasOwnRecording,
  readCurrentTimings,
} from './generated-audio';
import { hashContent } from './ids';
import { BYTES_PER_MB, getExtension, readLimitedFile } from './source-files';
import type { SourceItem } from './yaml-items';

/** The response of a Cloud Function is limited to 32 MB. */
const MAX_RECORDING_BYTE_COUNT = 30 * BYTES_PER_MB;

/** An MP4 `ftyp` box; an ID3 tag or an MPEG frame sync. Matched against the bytes as Latin-1. */
const FILE_SIGNATURES: Record<string, RegExp> = {
  '.m4a': /^.{4}ftyp/s,
  '.mp3': /^(?:ID3|\xff[\xe0-\xff])/,
};
const SIGNATURE_BYTE_COUNT = 8;

export interface Recording {
  /** `<content hash>.<extension>`. */
  fileName: string;
  filePath: string;
}

export interface ListeningAudio {
  recording: Recording | null;
  durationSec: number | null;
  transcript: TranscriptLine[];
}

function readRecording(item: SourceItem<ListeningSource>, filePath: string): Recording | null {
  const extension = getExtension(filePath);
  const result = readLimitedFile(filePath, MAX_RECORDING_BYTE_COUNT);
  if ('message' in result) {
    item.reportError(['audioFile'], result.message);
    return null;
  }
  const signature = result.bytes.toString('latin1', 0, SIGNATURE_BYTE_COUNT);
  if (!FILE_SIGNATURES[extension]?.test(signature)) {
    const formats = [...RECORDING_MEDIA_TYPES.keys()].join(' or ');
    const message = `must be a ${formats} recording, by name and by content; convert ${filePath}`;
    item.reportError(['audioFile'], message);
    return null;
  }
  return { fileName: `${hashContent(result.bytes)}${extension}`, filePath };
}

/** Checks the timings of an imported transcript. A line without `endSec` ends at the next line. */
function completeTimings(item: SourceItem<ListeningSource>, durationSec: number): TranscriptLine[] {
  const { transcript } = item.fields;
  if (transcript.every((line) => line.startSec === null && line.endSec === null)) return transcript;

  return transcript.map((line, index) => {
    const { startSec } = line;
    const endSec = line.endSec ?? transcript[index + 1]?.startSec ?? durationSec;
    const previousStartSec = transcript[index - 1]?.startSec ?? 0;
    const fieldPath = ['transcript', index, 'startSec'];
    if (startSec === null) {
      item.reportError(fieldPath, 'is required when any line has timings');
    } else if (startSec < previousStartSec || startSec >= Math.min(endSec, durationSec)) {
      const range = `from ${previousStartSec} to below ${Math.min(endSec, durationSec)}`;
      item.reportError(fieldPath, `must be ${range}, received ${startSec}`);
    }
    return { ...line, endSec };
  });
}

function getImportedAudio(directory: string, item: SourceItem<ListeningSource>): ListeningAudio {
  const { audioFile, audioUrl, durationSec } = item.fields;
  if (audioFile !== null && audioUrl !== null) {
    item.reportError(['audioUrl'], 'must be absent when audioFile is given');
  }
  if (durationSec === null) {
    item.reportError(['durationSec'], 'is required with audioFile or audioUrl');
  }
  const itemDirectory = path.join(directory, path.dirname(item.file));
  return {
    recording: audioFile ? readRecording(item, path.resolve(itemDirectory, audioFile)) : null,
    durationSec,
    transcript: completeTimings(item, durationSec ?? Infinity),
  };
}

function getGeneratedAudio(directory: string, item: SourceItem<ListeningSource>): ListeningAudio {
  const { transcript } = item.fields;
  const timings = readCurrentTimings(directory, item.name, createSpeechScript(item.fields));
  if (!timings) {
    const message =
      'no recording matches this item; give audioFile or audioUrl, or give a transcript and run ' +
      '"npm run content:audio"';
    item.reportError(['transcript'], message);
    return { recording: null, durationSec: null, transcript };
  }
  return {
    recording: readRecording(item, getGeneratedPaths(directory, item.name).audioPath),
    durationSec: timings.durationSec,
    transcript: transcript.map((line, index) => ({ ...line, ...timings.lines[index] })),
  };
}

export function getListeningAudio(
  directory: string,
  item: SourceItem<ListeningSource>,
): ListeningAudio {
  return hasOwnRecording(item.fields)
    ? getImportedAudio(directory, item)
    : getGeneratedAudio(directory, item);
}
