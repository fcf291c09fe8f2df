import * as Speech from 'expo-speech';

import { AppError } from '@/domain/app-error';
import type { Accent } from '@/domain/study-plan';

import { withTimeout } from '../timeout';
import { enterPlaybackMode } from './audio-mode';

export interface SpeechOptions {
  accent: Accent;
  /** 1 is normal speed. */
  rate?: number;
}

export interface SpeechSynthesizer {
  /**
   * Replaces any current speech, and resolves when `text` has been spoken or stopped.
   * Rejects with reason `no-voice` when the phone cannot speak English.
   */
  speak(text: string, options: SpeechOptions): Promise<void>;
  stop(): void;
}

/** On Android, calls never settle when no speech engine is installed. */
const ENGINE_TIMEOUT_MS = 4000;
const ACCENT_LOCALES: Record<Accent, string> = { us: 'en-us', uk: 'en-gb' };
/** iOS lists novelty voices (Bells, Zarvox) and robotic ones under English locales. */
const UNNATURAL_VOICE_PATTERN = /speech\.synthesis\.voice|eloquence/;

function chooseVoice(voices: Speech.Voice[], accent: Accent): Speech.Voice | undefined {
  const rankVoice = ({ language, identifier }: Speech.Voice): number => {
    if (UNNATURAL_VOICE_PATTERN.test(identifier)) return 3;
    // Android names the voices that fail offline `...-network`.
    if (identifier.endsWith('-network')) return 2;
    return language.toLowerCase().replace('_', '-') === ACCENT_LOCALES[accent] ? 0 : 1;
  };
  return [...voices].sort((first, second) => rankVoice(first) - rankVoice(second))[0];
}

async function listEnglishVoices(): Promise<Speech.Voice[]> {
  const voices = await withTimeout(Speech.getAvailableVoicesAsync(), ENGINE_TIMEOUT_MS, 'no-voice');
  return voices.filter(({ language }) => /^en/i.test(language));
}

function speakWithVoice(
  text: string,
  voice: Speech.Voice,
  rate: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const startTimer = setTimeout(() => reject(new AppError('no-voice')), ENGINE_TIMEOUT_MS);
    const finishSpeech = (error?: Error): void => {
      clearTimeout(startTimer);
      if (error) reject(new AppError('no-voice', {}, error));
      else resolve();
    };
    // iOS reports nothing for an utterance that is stopped before it starts.
    signal.addEventListener('abort', () => finishSpeech());
    Speech.speak(text, {
      // Android reads `en-US` as an unknown language, so the voice selects the accent.
      language: 'en',
      voice: voice.identifier,
      rate,
      onStart: () => clearTimeout(startTimer),
      onDone: () => finishSpeech(),
      onStopped: () => finishSpeech(),
      onError: finishSpeech,
    });
  });
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
  let englishVoices: Speech.Voice[] = [];
  let controller = new AbortController();

  const stopSpeech = (): void => {
    controller.abort();
    void Speech.stop();
  };

  return {
    stop: stopSpeech,
    async speak(text, { accent, rate = 1 }) {
      stopSpeech();
      controller = new AbortController();
      const { signal } = controller;
      // An empty list is not cached, so a voice installed later works without a restart.
      if (englishVoices.length === 0) englishVoices = await listEnglishVoices();
      const voice = chooseVoice(englishVoices, accent);
      if (!voice) throw new AppError('no-voice');

      await enterPlaybackMode();
      if (!signal.aborted) await speakWithVoice(text, voice, rate, signal);
    },
  };
}
