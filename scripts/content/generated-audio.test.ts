import { createSpeechScript } from './generated-audio';

it.each([
  [['male', 'female', 'male'], ['bdl', 'clb', 'bdl']],
  [['Male', 'Female', 'MALE'], ['bdl', 'clb', 'bdl']],
  [['Amy', 'Tom', 'amy'], ['clb', 'bdl', 'clb']],
])('gives the speakers %j the voices %j', (speakers, expectedVoices) => {
  const transcript = speakers.map((speaker) => ({ speaker, en: 'Hello.' }));

  const { lines } = createSpeechScript({ level: 1, transcript });

  expect(lines.map((line) => line.voice)).toEqual(expectedVoices);
});
