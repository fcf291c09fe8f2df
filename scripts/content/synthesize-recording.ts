import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { hashSpeechScript, type SpeechScript, type Timings } from './generated-audio';

const SAMPLE_RATE_HZ = 24_000;
const BYTES_PER_SAMPLE = 2;
const LEAD_IN_SEC = 0.5;
const MAX_OUTPUT_BYTE_COUNT = 100_000_000;
const PCM_FORMAT = ['-f', 's16le', '-ar', `${SAMPLE_RATE_HZ}`, '-ac', '1'];
const AAC_FORMAT = ['-c:a', 'aac', '-b:a', '32k', '-movflags', '+faststart', '-bitexact'];

function runProgram(program: string, programArguments: string[], input: string | Buffer): Buffer {
  try {
    return execFileSync(program, programArguments, {
      input,
      stdio: 'pipe',
      maxBuffer: MAX_OUTPUT_BYTE_COUNT,
    });
  } catch (error) {
    if (!(error instanceof Error && 'code' in error && error.code === 'ENOENT')) throw error;
    throw new Error(`${program} is not installed; see docs/content.md`, { cause: error });
  }
}

function runFfmpeg(ffmpegArguments: string[], input: string | Buffer = ''): Buffer {
  return runProgram('ffmpeg', ['-loglevel', 'error', '-y', ...ffmpegArguments], input);
}

function createSilence(durationSec: number): Buffer {
  return Buffer.alloc(Math.round(durationSec * SAMPLE_RATE_HZ) * BYTES_PER_SAMPLE);
}

/** Returns the length of the PCM `segments`, to a hundredth of a second. */
function getDurationSec(segments: Buffer[]): number {
  const byteCount = segments.reduce((sum, segment) => sum + segment.length, 0);
  return Math.round((byteCount / BYTES_PER_SAMPLE / SAMPLE_RATE_HZ) * 100) / 100;
}

function synthesizeLine({ voice, ratePercent, text }: SpeechScript['lines'][number]): Buffer {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'oriole-speech-'));
  const wavePath = path.join(temporaryDirectory, 'line.wav');
  try {
    runProgram('RHVoice-test', ['-p', voice, '-r', `${ratePercent}`, '-o', wavePath], text);
    return runFfmpeg(['-i', wavePath, ...PCM_FORMAT, 'pipe:1']);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

/** Speaks `script` into a mono 32 kbps AAC file at `audioPath`, and returns its timings. */
export function synthesizeRecording(script: SpeechScript, audioPath: string): Timings {
  const segments = [createSilence(LEAD_IN_SEC)];
  const lines = script.lines.map((line) => {
    const startSec = getDurationSec(segments);
    segments.push(synthesizeLine(line));
    const endSec = getDurationSec(segments);
    segments.push(createSilence(script.pauseSec));
    return { startSec, endSec };
  });
  runFfmpeg([...PCM_FORMAT, '-i', 'pipe:0', ...AAC_FORMAT, audioPath], Buffer.concat(segments));
  return { scriptHash: hashSpeechScript(script), durationSec: getDurationSec(segments), lines };
}
