import { createStore } from 'zustand';

import { AppError } from '@/domain/app-error';

import { pronounceWord } from './pronunciation-service';

const WORD = { headword: 'book', audioUrlUk: 'https://example.com/book-uk.mp3' };

function createSpeakers(isOnline = true) {
  return {
    speech: { speak: jest.fn(), stop: jest.fn() },
    clipPlayer: { play: jest.fn(), stop: jest.fn() },
    deviceStatus: createStore(() => ({ isOnline, isForeground: true })),
  };
}

it('plays the recording for the accent', async () => {
  const speakers = createSpeakers();

  await pronounceWord(speakers, WORD, 'uk');

  expect(speakers.clipPlayer.play).toHaveBeenCalledWith('https://example.com/book-uk.mp3');
});

it.each([
  ['the accent has no recording', 'us', true],
  ['the phone is offline', 'uk', false],
] as const)('synthesizes the word when %s', async (_title, accent, isOnline) => {
  const speakers = createSpeakers(isOnline);

  await pronounceWord(speakers, WORD, accent);

  expect(speakers.speech.speak).toHaveBeenCalledWith('book', { accent });
});

it('synthesizes the word when its recording does not load', async () => {
  const speakers = createSpeakers();
  speakers.clipPlayer.play.mockRejectedValue(new AppError('audio-failed'));

  await pronounceWord(speakers, WORD, 'uk');

  expect(speakers.speech.speak).toHaveBeenCalledWith('book', { accent: 'uk' });
});
