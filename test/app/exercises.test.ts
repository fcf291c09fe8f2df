import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns';

import { launchAsLearner } from '@/test/support/app';
import {
  chooseFilter,
  chooseOptions,
  getTrackPlayer,
  openExercise,
  openList,
  openSchoolGate,
  pressExercise,
  submitFourCorrect,
} from '@/test/support/exercise-actions';
import {
  CAKE_FOR_MUM,
  createAttempt,
  createMistakes,
  ROOF_GARDEN,
  SCHOOL_GATE,
} from '@/test/support/exercises';
import { createProgress, createWordId } from '@/test/support/learners';

describe('lists', () => {
  it('starts the first exercise from the hint for no attempts', async () => {
    const app = await openList('Listening');
    await app.findByText('No attempts yet. Try the first one.');

    await app.pressButton('Start');

    expect(await app.findByText('1. What time is it now?')).toBeOnTheScreen();
  });

  it("opens on the learner's level", async () => {
    const app = await openList('Reading', { profile: { stage: 'junior_secondary' } });

    expect(
      await app.findByRole('button', { name: 'Intermediate', selected: true }),
    ).toBeOnTheScreen();
  });

  it('shows the best of several scores', async () => {
    const attempts = {
      first: createAttempt(SCHOOL_GATE.id, 'listening', 80, 1),
      second: createAttempt(SCHOOL_GATE.id, 'listening', 40, 2),
    };
    const app = await openList('Listening', { records: { attempts } });

    expect(await app.findByText('Best score 80')).toBeOnTheScreen();
  });

  it('offers to clear filters that match nothing', async () => {
    const app = await openList('Reading');
    await chooseFilter(app, 'Exam', '中考');
    await app.findByText('Nothing matches');

    await app.pressButton('Clear filters');

    expect(await app.findByText(ROOF_GARDEN.title)).toBeOnTheScreen();
  });

  it('finds an imported listening past paper by exam type, level and year', async () => {
    const app = await openList('Listening');

    await chooseFilter(app, 'Exam', '中考');
    await chooseFilter(app, 'Year', '2019');

    expect(await app.findByRole('button', { name: /^Meeting at the Library/ })).toHaveTextContent(
      /2019 Past paper/,
    );
    expect(app.queryByText('2027 Practice')).toBeNull();
  });

  it('finds an imported reading past paper by edition, level and year', async () => {
    const app = await openList('Reading');

    await app.pressButton('Intermediate');
    await chooseFilter(app, 'Textbook', '人教版');
    await chooseFilter(app, 'Year', '2019');

    expect(await app.findByRole('button', { name: /^The School Garden/ })).toHaveTextContent(
      /2019 Past paper/,
    );
  });
});

describe('membership', () => {
  it('leads a non-member from a premium exercise to the Store', async () => {
    const app = await openList('Listening');
    await chooseFilter(app, 'Exam', '小升初');

    await pressExercise(app, CAKE_FOR_MUM.title);

    expect(await app.findByRole('heading', { name: 'Membership and sessions' })).toBeOnTheScreen();
  });

  it('locks a cached premium exercise when the membership expires', async () => {
    const app = await openList('Listening', {
      wallet: { memberUntil: Date.now() + hoursToMilliseconds(1) },
    });
    await chooseFilter(app, 'Exam', '小升初');
    await pressExercise(app, CAKE_FOR_MUM.title);
    await app.pressButton('Play');

    app.device.clock.advance(hoursToMilliseconds(2));
    app.device.setOnline(false);

    expect(await app.findByText('For members')).toBeOnTheScreen();
    await waitFor(() => expect(getTrackPlayer(app).state.getState().isPlaying).toBe(false));
  });
});

describe('answering', () => {
  it('keeps the choices after leaving', async () => {
    const app = await openSchoolGate();
    await app.pressRadio('C. A paper boat.');
    await app.pressButton('Back');

    await pressExercise(app, SCHOOL_GATE.title);

    expect(
      await app.findByRole('radio', { name: 'C. A paper boat.', checked: true }),
    ).toBeOnTheScreen();
  });

  it('keeps the result on the screen after a double tap on Submit', async () => {
    const app = await launchAsLearner();
    await submitFourCorrect(app);

    await act(async () => fireEvent.press(app.getByRole('button', { name: 'Next exercise' })));

    expect(app.getByText('4 of 5 correct')).toBeOnTheScreen();
  });

  it('asks before submitting unanswered questions, and counts them wrong', async () => {
    const app = await launchAsLearner();
    await openExercise(app, 'Reading', ROOF_GARDEN.title);
    await chooseOptions(app, ['A. Before class.', 'D. Forty.']);

    await app.pressButton('Submit (2 / 5)');
    await app.findByText('3 questions are unanswered');
    await app.pressButton('Submit anyway');

    expect(await app.findByLabelText('Score 40')).toBeOnTheScreen();
  });

  it('marks a higher score on a second attempt as a new best', async () => {
    const app = await launchAsLearner();
    await submitFourCorrect(app);

    await app.pressButton('Redo');
    await app.findByRole('button', { name: 'Submit (0 / 5)' });
    await chooseOptions(app, SCHOOL_GATE.correctOptions);
    await app.pressButton('Submit (5 / 5)');

    expect(await app.findByText('New best')).toBeOnTheScreen();
  });

  it('opens the next exercise after a submission', async () => {
    const app = await launchAsLearner();
    await submitFourCorrect(app);

    await app.pressButton('Next exercise');

    expect(await app.findByRole('heading', { name: 'Fruit for Grandma' })).toBeOnTheScreen();
  });
});

describe('mistake book', () => {
  async function retryFirstQuestion(option: string) {
    const app = await openList('Listening', {
      records: {
        attempts: { first: createAttempt(SCHOOL_GATE.id, 'listening', 80) },
        mistakes: createMistakes(SCHOOL_GATE.id, 'listening', [1]),
      },
    });
    await app.pressButton('Mistakes (1)');
    await pressExercise(app, SCHOOL_GATE.title);
    await app.pressRadio(option);
    await app.pressButton('Submit (1 / 1)');
    await app.pressButton('Done');
    return app;
  }

  it('collects a wrong answer', async () => {
    const app = await launchAsLearner();
    await submitFourCorrect(app);

    await app.pressButton('Back');
    await app.pressButton('Mistakes (1)');

    expect(await app.findByText(/^Listening · 1 mistake/)).toBeOnTheScreen();
  });

  it('drops a question once it is answered correctly', async () => {
    const app = await retryFirstQuestion('B. 7:40.');

    expect(await app.findByText('No mistakes')).toBeOnTheScreen();
  });

  it('changes no score on a retry', async () => {
    const app = await retryFirstQuestion('B. 7:40.');

    await app.pressButton('Back');
    await app.findByRole('button', { name: 'Mistakes (0)' });

    expect(app.getByText('1 done · average 80')).toBeOnTheScreen();
  });
});

describe('vocabulary', () => {
  it('counts learned and already-known words in the coverage', async () => {
    const app = await openList('Reading', {
      records: {
        wordProgress: {
          [createWordId('garden')]: createProgress(),
          [createWordId('tomato')]: createProgress(),
        },
        knownWords: { [createWordId('school')]: {}, [createWordId('kitchen')]: {} },
      },
    });
    await app.pressButton('Intermediate');

    await chooseFilter(app, 'Year', '2019');

    // 4 of the 18 distinct headwords of "The School Garden".
    expect(await app.findByText(/22% of words studied/)).toBeOnTheScreen();
  });

  it('offers the unfamiliar words before starting', async () => {
    const app = await launchAsLearner({ plan: { dailyNew: 30 } });
    await openExercise(app, 'Reading', ROOF_GARDEN.title);

    await app.pressButton('Learn 20 words first');
    await app.pressButton('Study these words');

    expect(await app.findByText(/1 \/ 20/)).toBeOnTheScreen();
  });

  it('offers no more unfamiliar words than the daily quota', async () => {
    const app = await launchAsLearner({ plan: { dailyNew: 5 } });

    await openExercise(app, 'Reading', ROOF_GARDEN.title);

    expect(await app.findByRole('button', { name: 'Learn 5 words first' })).toBeOnTheScreen();
  });
});

it('changes the text size of a passage', async () => {
  const app = await launchAsLearner();
  await openExercise(app, 'Reading', ROOF_GARDEN.title);

  await app.pressButton('Text size');
  await app.pressRadio('Extra large');

  await waitFor(() =>
    expect(app.getByText(/^Our school is in a busy city/)).toHaveStyle({ fontSize: 23 }),
  );
});
