import { BUNDLED_CONTENT_DIRECTORY, loadContent } from '@/scripts/content/load-content';
import { ROOF_GARDEN } from '@/test/support/exercises';
import { createProgress } from '@/test/support/learners';
import { createStars, createWordRecords } from '@/test/support/vocabulary';

import { type Phone, test } from '../support/phone';
import { pressAfterInterval } from '../support/word-study';

const STARRED_HEADWORDS = ['library', 'umbrella', 'delicious', 'Wednesday', 'ice cream', 'borrow'];
const TEACHER_LIST = `Unit 5 单词表
1. library /ˈlaɪbreri/ n. 图书馆
2. collect v. 收集
3. look after 照顾
4. tomatoes，went、weekend
5. enviroment 环境
6. be afraid of 害怕`;

/** The browser has no voices, so this one reports every utterance as spoken. */
async function installSilentVoice({ page }: Phone) {
  await page.addInitScript(() => {
    const voice = { voiceURI: 'silent', name: 'Silent', lang: 'en-US' };
    Object.defineProperty(SpeechSynthesisUtterance.prototype, 'voice', { set() {} });
    Object.assign(speechSynthesis, {
      getVoices: () => [voice],
      speak: (utterance: EventTarget) => utterance.dispatchEvent(new Event('end')),
    });
  });
}

async function openDrills(phone: Phone) {
  await phone.signInAsLearner({
    records: {
      starredWords: createStars(STARRED_HEADWORDS),
      wordProgress: createWordRecords(['vegetable'], createProgress({ lapses: 3 })),
    },
  });
  await phone.pressTab(phone.t('common.tabs.words'));
  await phone.pressButton(phone.t('vocabulary.drills.hint'));
}

test('drills', async ({ phone }) => {
  const { t } = phone;
  await installSilentVoice(phone);
  await openDrills(phone);
  await phone.captureScreen('drill-list', 'empty');
  await phone.pressTab(t('vocabulary.drills.sources.starred'));
  await phone.captureScreen('drill-list', 'starred');
  await phone.pressTab(t('vocabulary.drills.sources.forgotten'));
  await phone.expectText('vegetable');

  await phone.pressButton(t('vocabulary.drills.kinds.meaning'));
  await phone.captureScreen('drill', 'meaning');
  await phone.page.getByTestId('drill-option').filter({ hasNotText: '蔬菜' }).first().tap();
  await phone.captureScreen('drill', 'meaning-missed');
  await phone.pressButton(t('vocabulary.drills.finish'));
  await phone.captureScreen('drill', 'result');
  await phone.pressButton(t('words.done'));

  await phone.pressButton(t('vocabulary.drills.kinds.listening'));
  await phone.captureScreen('drill', 'listening');
  await phone.pressButton('vegetable');
  await pressAfterInterval(phone, t('vocabulary.drills.finish'));
  await phone.captureScreen('drill', 'result-perfect');
  await phone.pressButton(t('words.done'));

  await phone.pressButton(t('vocabulary.drills.kinds.spelling'));
  await phone.typeText(t('vocabulary.drills.spellingField'), 'vegtabel');
  await phone.captureScreen('drill', 'spelling');
  await phone.pressButton(t('vocabulary.drills.check'));
  await phone.captureScreen('drill', 'spelling-missed');
});

test('drill without a voice', async ({ phone }) => {
  const { t } = phone;
  await openDrills(phone);
  await phone.pressTab(t('vocabulary.drills.sources.starred'));
  await phone.pressButton(t('vocabulary.drills.kinds.listening'));
  await phone.expectText(t('vocabulary.drills.noVoice'));
  await phone.captureScreen('drill', 'no-voice');
});

test('known words', async ({ phone }) => {
  const { t } = phone;
  await phone.signInAsLearner();
  await phone.pressTab(t('common.tabs.words'));
  await phone.pressButton(t('vocabulary.known.hint'));
  await phone.captureScreen('known-words', 'empty');
  await phone.pressButton(t('common.back'));

  await phone.pressButton('小学核心词汇,');
  await phone.pressButton('书包和教室');
  await phone.pressButton(t('vocabulary.known.markUnit'));
  await phone.captureScreen('unit', 'known');
  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('vocabulary.known.hint'));
  await phone.captureScreen('known-words', 'list');
});

test('own lists', async ({ phone }) => {
  const { t } = phone;
  await phone.signInAsLearner({
    records: {
      starredWords: createStars(STARRED_HEADWORDS, 'We borrowed three books from the library.'),
    },
  });
  await phone.pressTab(t('common.tabs.words'));
  await phone.pressButton(t('words.myWordsHint'));
  await phone.pressButton('borrow');
  await phone.captureScreen('my-words', 'sentence');
  await phone.pressButton(t('common.close'));

  await phone.pressButton(t('vocabulary.add.title'));
  await phone.captureScreen('add-words', 'search-empty');
  await phone.typeText(t('vocabulary.add.search'), 'lib');
  await phone.captureScreen('add-words', 'search-results');
  await phone.pressTab(t('vocabulary.add.pasteTab'));
  await phone.captureScreen('add-words', 'paste-empty');
  await phone.typeText(t('vocabulary.paste.field'), '图书馆，收集');
  await phone.pressButton(t('vocabulary.paste.preview'));
  await phone.captureScreen('add-words', 'paste-error');
  await phone.typeText(t('vocabulary.paste.field'), TEACHER_LIST);
  await pressAfterInterval(phone, t('vocabulary.paste.preview'));
  await phone.captureScreen('add-words', 'paste-preview');
});

test('lookup', async ({ phone }) => {
  const { t, page } = phone;
  const tapWord = (token: string) => page.getByText(token, { exact: true }).first().tap();
  await phone.signInAsLearner();
  await phone.pressButton(`${t('exercises.kinds.reading')},`);
  await phone.pressButton(new RegExp(`^${ROOF_GARDEN.title}`));

  await tapWord('made');
  await phone.captureScreen('lookup', 'entry');
  await phone.pressButton(t('common.close'));
  await tapWord('thought');
  await phone.pressButton('think');
  await phone.pressButton(t('words.star'));
  await phone.captureScreen('lookup', 'starred');
  await phone.pressButton(t('common.close'));
  await tapWord('Amy');
  await phone.captureScreen('lookup', 'no-entry');
});

test('export in parts', async ({ phone }) => {
  const { words } = loadContent(BUNDLED_CONTENT_DIRECTORY);
  const headwords = words.slice(0, 2050).map(({ headword }) => headword);
  await phone.signInAsLearner({ records: { starredWords: createStars(headwords) } });
  await phone.pressTab(phone.t('common.tabs.words'));
  await phone.pressButton(phone.t('words.myWordsHint'));
  await phone.pressButton(phone.t('vocabulary.export.title'));
  await phone.expectText(phone.t('vocabulary.export.hint'));
  await phone.captureScreen('my-words', 'export-parts');
});
