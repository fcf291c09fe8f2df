import { fireEvent, waitFor } from '@testing-library/react-native';

import type { LearnerOptions } from '@/test/support/learners';
import { createStars } from '@/test/support/vocabulary';
import { openFromWordsTab, pressAsSecondTap } from '@/test/support/word-study';

/** Removes the first of three stars, so that the second moves up to where it was. */
async function removeFirstStar() {
  const app = await openFromWordsTab(/My Words/, {
    starredWords: createStars(['zoo', 'cat', 'dog']),
  });
  const [firstStar] = await app.findAllByRole('button', { name: 'Remove from My Words' });
  fireEvent.press(firstStar!);
  await app.findByRole('button', { name: 'Review these 2 words' });
  return app;
}

async function pasteList(text: string, records: LearnerOptions['records'] = {}) {
  const app = await openFromWordsTab(/My Words/, records);
  await app.pressButton('Add words');
  await app.pressTab('Paste a list');
  await app.typeText('Word list', text);
  return app;
}

it('stars a dictionary search result offline', async () => {
  const app = await openFromWordsTab(/My Words/);
  app.device.setOnline(false);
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

it('stays on the preview after a double tap on Check the list', async () => {
  const app = await pasteList('apple, zoo');
  await app.pressButton('Check the list');

  await pressAsSecondTap(app, 'Add 2 words');
  await app.pressButton('Back');

  expect(await app.findByDisplayValue('apple, zoo')).toBeOnTheScreen();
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

it('removes one word for a double tap on its star', async () => {
  const app = await removeFirstStar();

  await pressAsSecondTap(app, 'Remove from My Words');
  await app.pressButton('Undo');

  expect(await app.findByRole('button', { name: 'Review these 3 words' })).toBeOnTheScreen();
});

it('keeps the order of the list when a removal is undone', async () => {
  const app = await openFromWordsTab(/My Words/, { starredWords: createStars(['zoo', 'cat']) });
  const [, secondStar] = await app.findAllByRole('button', { name: 'Remove from My Words' });
  fireEvent.press(secondStar!);
  await app.findByRole('button', { name: 'Review this word' });

  await app.pressButton('Undo');
  await app.findByRole('button', { name: 'Review these 2 words' });

  expect(app.getAllByText(/^(zoo|cat)$/).map(({ props }) => props.children)).toEqual([
    'zoo',
    'cat',
  ]);
});
