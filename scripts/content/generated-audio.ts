import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { ListeningSource } from './exercise-schemas';
import { hashContent } from './ids';

/** The synthesizer's speed at each listening level, as a percentage of the voice's own. */
const RATE_PERCENT_BY_LEVEL = [60, 65, 70, 78];
/** The silence after each line, at each listening level. */
const PAUSE_SEC_BY_LEVEL = [0.9, 0.8, 0.6, 0.5];
const VOICES = { female: 'clb', male: 'bdl' };

/** Everything that determines a generated recording. */
export interface SpeechScript {
  ratePercent: number;
  pauseSec: number;
  lines: { voice: string; text: string }[];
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
  const ratePercent = RATE_PERCENT_BY_LEVEL[level - 1];
  const pauseSec = PAUSE_SEC_BY_LEVEL[level - 1];
  if (ratePercent === undefined || pauseSec === undefined) {
    throw new RangeError(`level must be from 1 to 4, received ${level}`);
  }
  const speakers = [...new Set(transcript.map((line) => line.speaker))];
  const getVoice = (speaker: string): string => {
    if (speaker === 'female' || speaker === 'male') return VOICES[speaker];
    return speakers.indexOf(speaker) % 2 === 0 ? VOICES.female : VOICES.male;
  };
  const lines = transcript.map(({ speaker, en }) => ({ voice: getVoice(speaker), text: en }));
  return { ratePercent, pauseSec, lines };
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
