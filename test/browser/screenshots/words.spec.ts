import { createProgress, createWordId, FIRST_HEADWORDS } from '@/test/support/learners';
import { createStars, createWordRecords } from '@/test/support/vocabulary';

import { test } from '../support/phone';
import { answerCard } from '../support/word-study';

const STARRED_HEADWORDS = ['library', 'umbrella', 'delicious', 'Wednesday', 'ice cream'];

test('daily round', async ({ phone }) => {
  const { t } = phone;
  await phone.signInAsLearner({
    records: { wordProgress: { [createWordId('library')]: createProgress({ stage: 4 }) } },
  });
  await phone.captureScreen('home', 'new');
  await phone.pressButton(t('words.start'));
  await phone.captureScreen('word-study', 'covered');
  await answerCard(phone, 'library', 'forgot');
  await phone.captureScreen('word-study', 'answered');
  await phone.pressButton(t('words.nextCard'));
  await phone.pressButton(t('words.star'));
  await phone.captureScreen('word-study', 'new');

  await phone.pressButton(t('words.pronounce', { headword: 'schoolbag' }));
  await phone.expectText(t('common.noVoiceTitle'));
  await phone.captureScreen('word-study', 'no-voice');
  await phone.pressButton(t('common.ok'));

  for (const headword of FIRST_HEADWORDS.slice(0, 5)) await answerCard(phone, headword, 'know');
  await phone.captureScreen('word-study', 'finished');
  await phone.pressButton(t('words.checkIn'));
  await phone.captureScreen('check-in', 'done');
  await phone.pressButton(t('words.backHome'));
  await phone.setOffline(true);
  await phone.captureScreen('home', 'checked-in-offline');
});

test('locked book', async ({ phone }) => {
  await phone.signInAsLearner({
    plan: { wordBookId: 'cet4' },
    wallet: { memberUntil: Date.now() - 1 },
    records: { wordProgress: createWordRecords(['native'], createProgress()) },
  });
  await phone.captureScreen('home', 'locked-book');
  await phone.pressButton(phone.t('words.start'));
  await phone.pressButton(phone.t('words.reveal'));
  await phone.captureScreen('word-study', 'two-meanings');
});

test('word books', async ({ phone }) => {
  const { t } = phone;
  await phone.signInAsLearner({
    records: {
      wordProgress: createWordRecords(FIRST_HEADWORDS, createProgress()),
    },
  });
  await phone.pressTab(t('common.tabs.words'));
  await phone.captureScreen('words', 'default');
  await phone.pressButton(t('words.booksHint'));
  await phone.captureScreen('book-list', 'default');
  await phone.pressButton(t('words.wordList'));
  await phone.captureScreen('book', 'locked');
  await phone.pressButton(t('common.back'));

  const wordListButtons = phone.page.getByRole('button', {
    name: t('words.wordList'),
    exact: true,
  });
  await wordListButtons.first().tap();
  await phone.captureScreen('book', 'units');
  await phone.pressButton('书包和教室');
  await phone.captureScreen('unit', 'default');
  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('common.back'));

  await phone.setOffline(true);
  await wordListButtons.nth(1).tap();
  await phone.captureScreen('book', 'offline');
});

test('my words', async ({ phone }) => {
  const { t } = phone;
  await phone.signInAsLearner({ records: { starredWords: createStars(STARRED_HEADWORDS) } });
  await phone.pressTab(t('common.tabs.words'));
  await phone.pressButton(t('words.myWordsHint'));
  await phone.captureScreen('my-words', 'list');
  await phone.pressButton('umbrella');
  await phone.captureScreen('my-words', 'entry');
  await phone.pressButton(t('common.close'));
  await phone.typeText(t('words.search'), 'zzz');
  await phone.captureScreen('my-words', 'no-match');
});

test('my words, empty', async ({ phone }) => {
  await phone.signInAsLearner();
  await phone.setOffline(true);
  await phone.pressTab(phone.t('common.tabs.words'));
  await phone.pressButton(phone.t('words.myWordsHint'));
  await phone.captureScreen('my-words', 'empty-offline');
});
