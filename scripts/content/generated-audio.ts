import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { normalizeSearchText } from '@/domain/text';

import type { ListeningSource } from './exercise-schemas';
import { hashContent } from './ids';

/** The speaking rate, and the silence after each line, at listening levels 1 to 4. */
const PACE_BY_LEVEL = [
  { wordsPerMinute: 105, pauseSec: 0.9 },
  { wordsPerMinute: 114, pauseSec: 0.8 },
  { wordsPerMinute: 118, pauseSec: 0.6 },
  { wordsPerMinute: 132, pauseSec: 0.5 },
];

/** The RHVoice voices, each with its speaking rate when `ratePercent` is 100. */
const VOICES = {
  female: { name: 'clb', wordsPerMinute: 165 },
  male: { name: 'bdl', wordsPerMinute: 189 },
};

/** Everything that determines a generated recording. */
export interface SpeechScript {
  pauseSec: number;
  lines: { voice: string; ratePercent: number; text: string }[];
}

/** `audio/<name>.json`, which describes `audio/<name>.m4a`. */
const timingsSchema = z.object({
  scriptHash: z.string(),
  durationSec: z.number(),
  lines: z.array(z.object({ startSec: z.number(), endSec: z.number() })),
});
export type Timings = z.infer<typeof timingsSchema>;

export function hasOwnRecording({ audioFile, audioUrl }: ListeningSource): boolean {
  return audioFile !== null || audioUrl !== null;
}

/** `female` and `male` name their voices. Other speakers alternate, in order of appearance. */
export function createSpeechScript({ level, transcript }: ListeningSource): SpeechScript {
  const pace = PACE_BY_LEVEL[level - 1];
  if (!pace) throw new RangeError(`level must be from 1 to 4, received ${level}`);

  const speakers = [...new Set(transcript.map((line) => normalizeSearchText(line.speaker)))];
  const lines = transcript.map((line) => {
    const speaker = normalizeSearchText(line.speaker);
    const alternatingGender = speakers.indexOf(speaker) % 2 === 0 ? 'female' : 'male';
    const voice = VOICES[speaker === 'female' || speaker === 'male' ? speaker : alternatingGender];
    const ratePercent = Math.round((pace.wordsPerMinute / voice.wordsPerMinute) * 100);
    return { voice: voice.name, ratePercent, text: line.en };
  });
  return { pauseSec: pace.pauseSec, lines };
}

export function hashSpeechScript(script: SpeechScript): string {
  return hashContent(JSON.stringify(script));
}

export function getGeneratedPaths(
  directory: string,
  name: string,
): { audioPath: string; timingsPath: string } {
  const basePath = path.join(directory, 'audio', name);
  return { audioPath: `${basePath}.m4a`, timingsPath: `${basePath}.json` };
}

/** Returns the timings of the item's generated recording, or null when it is missing or stale. */
export function readCurrentTimings(
  directory: string,
  name: string,
  script: SpeechScript,
): Timings | null {
  const { audioPath, timingsPath } = getGeneratedPaths(directory, name);
  if (!existsSync(audioPath) || !existsSync(timingsPath)) return null;
  const timings = timingsSchema.parse(JSON.parse(readFileSync(timingsPath, 'utf8')));
  return timings.scriptHash === hashSpeechScript(script) ? timings : null;
}
