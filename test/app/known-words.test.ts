import { expectUploaded, launchAsLearner, type RunningApp } from '@/test/support/app';
import { createProgress, createWordId } from '@/test/support/learners';
import { createStars, createWordRecords } from '@/test/support/vocabulary';
import { answerKnow, findCard, openFromWordsTab } from '@/test/support/word-study';

describe('the known mark', () => {
  async function markCardKnown(app: RunningApp, headword: string) {
    await findCard(app, headword);
    await app.pressButton('Mark known');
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
    expect(app.getByText('Words 5 / 5')).toBeOnTheScreen();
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

    expect(await app.findByText('Words 1 / 5')).toBeOnTheScreen();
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

    await app.pressButton('Mark known');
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
