import { hasReason } from '@/domain/app-error';
import type { Word } from '@/domain/content/word';
import type { Accent } from '@/domain/study-plan';

import type { AppDependencies } from './dependencies';
import type { SpeechOptions } from './device/speech-synthesizer';

type Speakers = Pick<AppDependencies, 'speech' | 'clipPlayer' | 'deviceStatus'>;

export function stopPronunciation({ speech, clipPlayer }: Speakers): void {
  speech.stop();
  clipPlayer.stop();
}

export function pronounceText(
  speakers: Speakers,
  text: string,
  options: SpeechOptions,
): Promise<void> {
  speakers.clipPlayer.stop();
  return speakers.speech.speak(text, options);
}

/** Plays the word's recording in `accent`, or synthesizes it when none exists or loads. */
export async function pronounceWord(speakers: Speakers, word: Word, accent: Accent): Promise<void> {
  const recordingUrl = accent === 'uk' ? word.audioUrlUk : word.audioUrlUs;
  if (recordingUrl && speakers.deviceStatus.getState().isOnline) {
    try {
      speakers.speech.stop();
      return await speakers.clipPlayer.play(recordingUrl);
    } catch (error) {
      if (!hasReason(error, 'audio-failed')) throw error;
    }
  }
  await pronounceText(speakers, word.headword, { accent });
}
