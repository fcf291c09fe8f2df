import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createMp3Bytes, LISTENING, listErrors, loadFiles } from './content-directory';

import { BUNDLED_CONTENT_DIRECTORY } from '@/scripts/content/load-content';

const AUDIO_URL = 'https://audio.oriole.test/a.mp3';

function createFiles(fields: object) {
  return {
    'listening/a.yaml': { ...LISTENING, durationSec: 9, ...fields },
    'listening/a.mp3': createMp3Bytes(100),
    'listening/text.mp3': 'Not audio',
  };
}

function readQuestionSet(fields: object) {
  return loadFiles(createFiles(fields)).exercises[0]?.questionSet;
}

describe('an imported recording', () => {
  it('is named by the hash of its bytes', () => {
    expect(readQuestionSet({ audioFile: 'a.mp3' })).toMatchObject({
      audioFileName: expect.stringMatching(/^[0-9a-f]{32}\.mp3$/),
      audioUrl: null,
      transcript: [],
    });
  });

  it('may be an https URL', () => {
    expect(readQuestionSet({ audioUrl: AUDIO_URL })).toMatchObject({
      audioFileName: null,
      audioUrl: AUDIO_URL,
    });
  });

  it('may have its transcript as text', () => {
    expect(readQuestionSet({ audioUrl: AUDIO_URL, transcript: 'Hi.\nBye.' })?.transcript).toEqual([
      { speaker: '', en: 'Hi.', zh: '', startSec: null, endSec: null },
      { speaker: '', en: 'Bye.', zh: '', startSec: null, endSec: null },
    ]);
  });

  it('ends each timed line at the next line or at durationSec', () => {
    const transcript = [0, 4.5].map((startSec) => ({ en: 'Hi.', startSec }));

    expect(readQuestionSet({ audioUrl: AUDIO_URL, transcript })?.transcript).toMatchObject([
      { startSec: 0, endSec: 4.5 },
      { startSec: 4.5, endSec: 9 },
    ]);
  });

  it.each([
    [{}, 'give audioFile or audioUrl'],
    [{ audioFile: 'b.mp3' }, 'audioFile: no such file'],
    [{ audioFile: 'text.mp3' }, 'audioFile: must be a .m4a or .mp3 recording'],
    [{ audioFile: 'a.mp3', durationSec: null }, 'durationSec: is required'],
    [{ audioFile: 'a.mp3', audioUrl: AUDIO_URL }, 'audioUrl: must be absent'],
    [{ audioUrl: 'http://audio.oriole.test/a.mp3' }, 'audioUrl: must be an https URL'],
    [
      { audioFile: 'a.mp3', transcript: [{ en: 'Hi.', startSec: 10 }] },
      'transcript[0].startSec: must be from 0 to below 9, received 10',
    ],
    [
      { audioFile: 'a.mp3', transcript: [{ en: 'Hi.', startSec: 0 }, { en: 'Bye.' }] },
      'transcript[1].startSec: is required when any line has timings',
    ],
  ])('is rejected with %j', (fields, expectedMessage) => {
    expect(listErrors(createFiles(fields))).toEqual([expect.stringContaining(expectedMessage)]);
  });

  it('is rejected above 30 MB', () => {
    const files = createFiles({ audioFile: 'a.mp3' });

    expect(listErrors({ ...files, 'listening/a.mp3': createMp3Bytes(31_000_000) })).toEqual([
      expect.stringContaining('the limit is 30 MB'),
    ]);
  });
});

describe('a generated recording', () => {
  const ITEM_FILE = 'listening/at-the-school-gate.yaml';

  function copyBundledItem(editYaml: (yaml: string) => string) {
    const files = Object.fromEntries(
      [ITEM_FILE, 'audio/at-the-school-gate.m4a', 'audio/at-the-school-gate.json'].map((file) => [
        file,
        readFileSync(path.join(BUNDLED_CONTENT_DIRECTORY, file)),
      ]),
    );
    return { ...files, [ITEM_FILE]: editYaml(String(files[ITEM_FILE])) };
  }

  it('is stale after an English line changes', () => {
    expect(listErrors(copyBundledItem((yaml) => yaml.replace(/ en: .*/, ' en: Well.')))).toEqual([
      expect.stringContaining('run "npm run content:audio"'),
    ]);
  });

  it('stays current after a translation changes', () => {
    expect(listErrors(copyBundledItem((yaml) => yaml.replace(/ zh: .*/, ' zh: 好。')))).toEqual([]);
  });
});
