import { fireEvent, waitFor } from '@testing-library/react-native';

import { expectUploaded, launchAsLearner, type RunningApp } from '@/test/support/app';
import { createProgress, createWordId, type LearnerOptions } from '@/test/support/learners';
import { createStars, createWordRecords } from '@/test/support/vocabulary';
import { answerKnow, findCard } from '@/test/support/word-study';

async function openFromWordsTab(rowName: RegExp, records: LearnerOptions['records'] = {}) {
  const app = await launchAsLearner({ records });
  await app.pressTab('Words');
  await app.pressButton(rowName);
  return app;
}

describe('I know this already', () => {
  async function markCardKnown(app: RunningApp, headword: string) {
    await findCard(app, headword);
    await app.pressButton('I know this already');
  }

  async function markFirstUnitKnown() {
    const app = await openFromWordsTab(/^小学核心词汇,/);
    await app.pressButton(/^书包和教室/);
    await app.pressButton('I know all of these');
    await app.findByText('20 words will be skipped');
    return app;
  }

  it('replaces a new word without using the quota', async () => {
    const app = await launchAsLearner();
    await app.pressButton('Start studying');

    await markCardKnown(app, 'schoolbag');
    await answerKnow(app, ['book', 'pencil', 'pen', 'ruler']);

    await findCard(app, 'desk');
    expect(app.getByText('New 5 / 5')).toBeOnTheScreen();
  });

  it('is undone on the study card, without keeping the replacement', async () => {
    const app = await launchAsLearner();
    await app.pressButton('Start studying');
    await answerKnow(app, ['schoolbag', 'book', 'pencil', 'pen']);
    await markCardKnown(app, 'ruler');
    await findCard(app, 'desk');

    await app.pressButton('Undo last answer');
    await answerKnow(app, ['ruler']);

    expect(await app.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });

  it('takes a due review out of the round', async () => {
    const app = await launchAsLearner({
      records: { wordProgress: createWordRecords(['library'], createProgress()) },
    });
    await app.pressButton('Start studying');

    await markCardKnown(app, 'library');

    expect(await app.findByText('New 1 / 5')).toBeOnTheScreen();
  });

  it('moves on in a review of starred words', async () => {
    const app = await openFromWordsTab(/My Words/, { starredWords: createStars(['zoo', 'cat']) });
    await app.pressButton('Review these 2 words');

    await markCardKnown(app, 'zoo');
    await answerKnow(app, ['cat']);

    expect(await app.findByText('Review complete')).toBeOnTheScreen();
  });

  it('is marked from the entry sheet and uploaded', async () => {
    const app = await openFromWordsTab(/My Words/, { starredWords: createStars(['zoo']) });
    await app.pressButton(/^zoo/);

    await app.pressButton('I know this already');
    await app.findByRole('button', { name: 'Study this word again' });

    await expectUploaded(app, `users/${app.user.uid}/knownWords/${createWordId('zoo')}`, {
      isDeleted: false,
    });
  });

  it('skips a whole unit in the daily queue', async () => {
    const app = await markFirstUnitKnown();
    await app.pressButton('Back');
    await app.pressButton('Back');

    await app.pressButton('Start studying');

    expect(await findCard(app, 'hello')).toBeOnTheScreen();
  });

  it('is undone for a whole unit', async () => {
    const app = await markFirstUnitKnown();
    await app.findByRole('button', { name: 'Study this unit again' });

    await app.pressButton('Undo');

    expect(await app.findByRole('button', { name: 'I know all of these' })).toBeOnTheScreen();
  });

  it('returns a word from the list of known words to the queue', async () => {
    const app = await openFromWordsTab(/^Known words/, {
      knownWords: createWordRecords(['schoolbag'], {}),
    });

    await app.pressButton('Study schoolbag again');
    await app.findByText('No known words yet');
    await app.pressButton('Study words');

    expect(await findCard(app, 'schoolbag')).toBeOnTheScreen();
  });
});

describe('own lists', () => {
  async function pasteList(text: string, records: LearnerOptions['records'] = {}) {
    const app = await openFromWordsTab(/My Words/, records);
    await app.pressButton('Add words');
    await app.pressTab('Paste a list');
    await app.typeText('Word list', text);
    return app;
  }

  it('stars a dictionary search result offline', async () => {
    const app = await openFromWordsTab(/My Words/);
    await app.device.setOnline(false);
    await app.pressButton('Add words');

    await app.typeText('English or Chinese', 'umbrellas');
    await app.pressButton('Add to My Words');
    await app.findByRole('button', { name: 'Remove from My Words' });
    await app.pressButton('Back');

    expect(await app.findByRole('button', { name: 'Review this word' })).toBeOnTheScreen();
  });

  it('continues a search without starred matches in the dictionary', async () => {
    const app = await openFromWordsTab(/My Words/, { starredWords: createStars(['zoo']) });
    await app.typeText('Search words', '雨伞');

    await app.pressButton('Search the dictionary');

    expect(await app.findByRole('button', { name: /^umbrella/ })).toBeOnTheScreen();
  });

  it('previews the new, starred and unmatched entries of a pasted list', async () => {
    const app = await pasteList('1. apple 苹果\n2、zoo，libary；went', {
      starredWords: createStars(['zoo']),
    });

    await app.pressButton('Check the list');

    expect(await app.findByLabelText('To add 2')).toBeOnTheScreen();
    expect(app.getByLabelText('Already saved 1')).toBeOnTheScreen();
    expect(app.getByText('libary')).toBeOnTheScreen();
  });

  it('adds the previewed words to My Words', async () => {
    const app = await pasteList('apple, zoo');
    await app.pressButton('Check the list');

    await app.pressButton('Add 2 words');

    expect(await app.findByRole('button', { name: 'Review these 2 words' })).toBeOnTheScreen();
  });

  it('names the limit and keeps the text of a list with 2,001 entries', async () => {
    const text = Array.from({ length: 2001 }, (_, index) =>
      `word${index}`.replace(/\d/g, (digit) => 'abcdefghij'.charAt(Number(digit))),
    ).join('\n');
    const app = await pasteList(text);

    await app.pressButton('Check the list');

    await app.findByText('This list has 2,001 entries. Paste up to 2,000 at a time.');
    expect(app.getByLabelText('Word list').props.value).toBe(text);
  });

  it('returns from the preview to the pasted text', async () => {
    const app = await pasteList('libary');
    await app.pressButton('Check the list');
    await app.findByLabelText('Not found 1');

    await app.pressButton('Back');

    expect(await app.findByDisplayValue('libary')).toBeOnTheScreen();
  });

  it('asks before discarding pasted text', async () => {
    const app = await pasteList('apple');

    await app.pressButton('Back');
    await app.pressButton('Leave');

    expect(await app.findByText('No words yet')).toBeOnTheScreen();
  });

  it('exports the starred words through the share sheet', async () => {
    const app = await openFromWordsTab(/My Words/, { starredWords: createStars(['zoo', 'cat']) });

    await app.pressButton('Export');

    await waitFor(() =>
      expect(app.device.dependencies.shareSheet.shareText).toHaveBeenCalledWith(
        'My Words',
        '1. zoo [zuː] n. 动物园\n2. cat [kæt] n. 猫',
      ),
    );
  });

  it('keeps the sentence of a word that is starred again', async () => {
    const app = await openFromWordsTab(/My Words/, {
      starredWords: createStars(['zoo'], 'Zoos open at nine.'),
    });
    await app.pressButton(/^zoo/);
    await app.findByText('Zoos open at nine.');
    const [rowStar] = app.getAllByRole('button', { name: 'Remove from My Words' });
    fireEvent.press(rowStar!);

    await app.pressButton('Add to My Words');

    expect(await app.findByText('Zoos open at nine.')).toBeOnTheScreen();
  });
});
