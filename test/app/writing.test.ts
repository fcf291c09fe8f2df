import { fireEvent, waitFor } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns';
import { DeviceEventEmitter, Text, TextInput } from 'react-native';

import { saveDraft } from '@/services/writing/draft-service';
import { expectUploaded, launchAsLearner, type RunningApp } from '@/test/support/app';
import { TestDevice } from '@/test/support/device';
import { chooseFilter } from '@/test/support/exercise-actions';
import { BOOK_TASK_ID, findDraftInput, openBookTask } from '@/test/support/writing';

async function launchOnList() {
  const app = await launchAsLearner();
  await app.pressButton(/^Writing,/);
  return app;
}

async function typeDraft(text: string) {
  const app = await launchAsLearner();
  fireEvent.changeText(await openBookTask(app), text);
  await app.findByText('Saved');
  return app;
}

/** An element receives a new props object whenever its parent renders. */
function listTextProps(app: RunningApp) {
  const elements = [TextInput, Text].flatMap((type) => app.UNSAFE_getAllByType(type));
  return elements.map(({ props }) => props);
}

/** This phone writes offline two hours ago; another phone uploads its edit now. */
async function syncEarlierOfflineDraft() {
  const app = await launchAsLearner();
  const input = await openBookTask(app);
  app.device.setOnline(false);
  app.device.clock.advance(-hoursToMilliseconds(2));
  fireEvent.changeText(input, 'Written at nine.');
  await app.findByText('Saved');
  const otherAccount = await new TestDevice().openAccount(app.user);
  await saveDraft(otherAccount, BOOK_TASK_ID, { text: 'Written at ten.', baseText: '' });
  await otherAccount.sync.pushChanges();

  app.device.setOnline(true);
  await app.findByText('Updated from another device');
  return app;
}

describe('the list', () => {
  it('finds an imported past paper through the filters, labelled as one', async () => {
    const app = await launchOnList();

    await chooseFilter(app, 'Exam', '小升初');
    await chooseFilter(app, 'Year', '2019');

    await waitFor(() => expect(app.queryByText(/Practice$/)).toBeNull());
    expect(app.getByRole('button', { name: /My Best Friend/ })).toHaveTextContent(
      /2019 Past paper/,
    );
  });

  it('offers to clear filters that match nothing', async () => {
    const app = await launchOnList();

    await chooseFilter(app, 'Exam', '中考');
    await chooseFilter(app, 'Year', '2019');

    expect(await app.findByRole('button', { name: 'Clear filters' })).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  it('warns about a short draft and still uploads it', async () => {
    const app = await typeDraft('It is about a girl.');

    expect(app.getByText('5 words, 45 to go')).toHaveStyle({ color: '#FBBF24' });
    await expectUploaded(app, `users/${app.user.uid}/writingDrafts/${BOOK_TASK_ID}`, {
      text: 'It is about a girl.',
      wordCount: 5,
    });
  });

  it('ticks only the phrases that the draft uses', async () => {
    const app = await typeDraft('i like Matilda best.');

    expect(app.getByLabelText(/, used$/)).toHaveProp('aria-label', 'I like ... best, used');
  });

  it('keeps an over-long paste and says how much is over the limit', async () => {
    const app = await typeDraft('a'.repeat(3120));

    expect(await findDraftInput(app)).toHaveDisplayValue('a'.repeat(3120));
    expect(app.getByText(/^120 characters over the limit of 3,000/)).toBeOnTheScreen();
  });

  it('lets a pinyin composition pass the limit and uploads the composed text', async () => {
    const prefix = 'a'.repeat(2998);
    const app = await typeDraft(`${prefix}xiexie`);

    fireEvent.changeText(await findDraftInput(app), `${prefix}谢谢`);

    await expectUploaded(app, `users/${app.user.uid}/writingDrafts/${BOOK_TASK_ID}`, {
      text: `${prefix}谢谢`,
    });
  });

  it('re-renders only the input and its status for a keystroke in 3,000 characters', async () => {
    const text = 'word '.repeat(600).slice(0, 2999);
    const app = await typeDraft(text);
    const previousProps = new Set(listTextProps(app));

    fireEvent.changeText(await findDraftInput(app), `${text}s`);
    await app.findByText('Saving');
    await app.findByText('Saved');

    const renderedLabels = listTextProps(app)
      .filter((props) => !previousProps.has(props) && !props['aria-hidden'])
      .map((props) => props['aria-label'] ?? props.children);
    expect(renderedLabels).toEqual(['My essay', 'Saved']);
  });

  it('keeps the same input mounted when the keyboard opens', async () => {
    const app = await launchAsLearner();
    const input = await openBookTask(app);

    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 344 } });

    await app.findByRole('button', { name: 'Hide the keyboard' });
    expect((await findDraftInput(app)) === input).toBe(true);
  });

  it('saves the last keystrokes on leaving', async () => {
    const app = await launchAsLearner();
    fireEvent.changeText(await openBookTask(app), 'Two words');

    await app.pressButton('Back');

    expect(await app.findByText('2 words written')).toBeOnTheScreen();
  });

  it.each(['Saving', 'Not saved'])(
    'asks before leaving when saving fails and the status is "%s"',
    async (status) => {
      const app = await launchAsLearner();
      const input = await openBookTask(app);
      const connection = await app.device.dependencies.databaseFiles.open(
        `user-${app.user.uid}.db`,
      );
      app.device.cleanups.push(() => connection.closeAsync());
      await connection.execAsync(
        "CREATE TRIGGER diskFull BEFORE INSERT ON writingDrafts BEGIN SELECT raise(ABORT, 'full'); END",
      );
      fireEvent.changeText(input, 'Unsaved text');
      await app.findByText(status);

      await app.pressButton('Back');

      expect(await app.findByText("Your essay isn't saved")).toBeOnTheScreen();
    },
  );
});

it('hides the model essay until its button is pressed', async () => {
  const app = await launchAsLearner();
  await openBookTask(app);
  await app.pressTab('Model');
  await app.findByText('Write yours first');
  expect(app.queryByText(/Journey to the West/)).toBeNull();

  await app.pressButton('Show the model essay');

  expect(await app.findByText(/Journey to the West/)).toBeOnTheScreen();
});

describe("an offline draft that syncs after another phone's later edit", () => {
  it('is replaced by the later text', async () => {
    const app = await syncEarlierOfflineDraft();

    expect(await findDraftInput(app)).toHaveDisplayValue('Written at ten.');
  });

  it('can be viewed and restored', async () => {
    const app = await syncEarlierOfflineDraft();
    await app.pressButton('View');
    await app.findByText('Written at nine.');

    await app.pressButton('Restore this version');

    expect(await app.findByDisplayValue('Written at nine.')).toBeOnTheScreen();
  });
});
