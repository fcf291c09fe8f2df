import { TestDevice } from '@/test/support/device';
import { CAKE_FOR_MUM, createAttempt, SCHOOL_GATE } from '@/test/support/exercises';
import { setUpMockServer } from '@/test/support/mock-server';
import { createUser } from '@/test/support/users';

import { loadCatalog } from '../content/content-service';
import { getRecord } from '../database/records';
import { extendAnswerDraft, getAnswerDraft, submitAnswers } from './attempt-service';
import { downloadExercise, getDownloadFileName, listDownloads } from './download-service';
import { listMistakeIds } from './mistake-service';
import { loadQuestionSet } from './question-set-service';
import { getScoreSummary } from './score-service';

const audioServer = setUpMockServer();

async function findExercise(exerciseId = SCHOOL_GATE.id) {
  const device = new TestDevice();
  const account = await device.openAccount(await createUser());
  const exercise = (await loadCatalog(account, 'exercises')).find(({ id }) => id === exerciseId);
  return { device, account, exercise };
}

async function prepareAttempt() {
  const { account, exercise } = await findExercise();
  const { questions } = await loadQuestionSet(account, exercise);
  const submission = { attemptId: 'attempt', questions, choices: {}, elapsedSec: 5 };
  return { account, questions, submission, target: { exercise, mode: 'attempt' as const } };
}

/** Changes the stored question set, as if the operator had published `fields`. */
function changeStoredSet(account, fields: object) {
  return account.database.write('content', (transaction) =>
    transaction.run(
      "UPDATE localValues SET data = json_patch(data, ?) WHERE key LIKE 'questionSet/%'",
      [JSON.stringify(fields)],
    ),
  );
}

describe('question sets', () => {
  it('are refused by the server for a premium exercise without a membership', async () => {
    const { account, exercise } = await findExercise(CAKE_FOR_MUM.id);

    await expect(loadQuestionSet(account, exercise)).rejects.toMatchObject({ reason: 'locked' });
  });

  it('are replaced after a new publish', async () => {
    const { account, target } = await prepareAttempt();
    await changeStoredSet(account, { publishedAt: 1, passage: 'Outdated' });

    expect(await loadQuestionSet(account, target.exercise)).toMatchObject({ passage: null });
  });

  it('stay usable offline after a new publish', async () => {
    const { device, account, exercise } = await findExercise();
    await loadQuestionSet(account, exercise);
    await changeStoredSet(account, { publishedAt: 1 });
    device.setOnline(false);

    expect(await loadQuestionSet(account, exercise)).toMatchObject({ publishedAt: 1 });
  });
});

describe('downloads', () => {
  it("send no ID token to an operator's audioUrl", async () => {
    const { account, target } = await prepareAttempt();
    await changeStoredSet(account, { audioUrl: `${audioServer.origin}/gate.mp3` });
    audioServer.queueReplies({ status: 200 });

    await downloadExercise(account, target.exercise);

    expect(audioServer.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
  });

  it('replace the recording of an earlier publish', async () => {
    const { account, target } = await prepareAttempt();
    await downloadExercise(account, target.exercise);
    await changeStoredSet(account, { audioFileName: 'new.m4a' });

    await downloadExercise(account, target.exercise);

    expect(await listDownloads(account)).toMatchObject([{ fileName: `${SCHOOL_GATE.id}_new.m4a` }]);
  });

  it('reject with reason offline when the connection drops during the transfer', async () => {
    const { device, account, exercise } = await findExercise();
    jest.spyOn(account.audioFiles, 'download').mockImplementationOnce(async () => {
      device.setOnline(false);
      throw new Error('Connection reset');
    });

    await expect(downloadExercise(account, exercise)).rejects.toMatchObject({ reason: 'offline' });
  });

  it('keep the stored recording when the server refuses its replacement', async () => {
    const { account, target } = await prepareAttempt();
    await downloadExercise(account, target.exercise);
    const storedDownloads = await listDownloads(account);
    await changeStoredSet(account, {
      audioFileName: 'new.mp3',
      audioUrl: `${audioServer.origin}/new.mp3`,
    });
    audioServer.queueReplies({ status: 503 });

    await expect(downloadExercise(account, target.exercise)).rejects.toMatchObject({
      reason: 'audio-failed',
    });

    expect(await listDownloads(account)).toEqual(storedDownloads);
  });

  it.each([
    ['https://example.com/a.m4a?signature=x.mp3', 'id_7.m4a'],
    ['https://example.com/a.mp3', 'id_7.mp3'],
    ['https://example.com/audio?id=3', 'id_7.mp3'],
  ])('store %s as %s', (audioUrl, expectedName) => {
    expect(getDownloadFileName('id', { audioUrl, audioFileName: null, publishedAt: 7 })).toBe(
      expectedName,
    );
  });
});

describe('submissions', () => {
  it('add up the time of every visit', async () => {
    const { account, target, submission } = await prepareAttempt();
    await extendAnswerDraft(account, target, { choices: {}, durationSec: 20 });
    await extendAnswerDraft(account, target, { choices: {}, durationSec: 30 });

    await submitAnswers(account, target, submission);

    expect(await getRecord(account.database, 'attempts', 'attempt')).toMatchObject({
      durationSec: 55,
    });
  });

  it('clear the draft', async () => {
    const { account, target, submission } = await prepareAttempt();
    await extendAnswerDraft(account, target, { choices: { question: 1 }, durationSec: 20 });

    await submitAnswers(account, target, submission);

    expect(await getAnswerDraft(account.database, target)).toEqual({ choices: {}, durationSec: 0 });
  });

  it('save no attempt and keep the draft when a write fails midway', async () => {
    const { account, target, submission } = await prepareAttempt();
    const draft = { choices: { question: 1 }, durationSec: 20 };
    await extendAnswerDraft(account, target, draft);
    await account.database.write('user', (transaction) =>
      transaction.run(
        "CREATE TRIGGER diskFull BEFORE INSERT ON mistakes BEGIN SELECT raise(ABORT, 'full'); END",
      ),
    );

    await expect(submitAnswers(account, target, submission)).rejects.toMatchObject({
      message: 'full',
    });

    expect(await getRecord(account.database, 'attempts', 'attempt')).toBeNull();
    expect(await getAnswerDraft(account.database, target)).toEqual(draft);
  });

  it('save one attempt when repeated with the same attemptId', async () => {
    const { account, target, submission } = await prepareAttempt();

    await Promise.all([1, 2].map(() => submitAnswers(account, target, submission)));

    expect(await getScoreSummary(account.database, 'listening')).toMatchObject({ attemptCount: 1 });
  });

  it('keep the questions that a retry gets wrong in the mistake book', async () => {
    const { account, target, submission, questions } = await prepareAttempt();
    await submitAnswers(account, target, submission);
    const choices = Object.fromEntries(
      questions.slice(1).map(({ id, answerIndex }) => [id, answerIndex]),
    );

    await submitAnswers(account, { ...target, mode: 'retry' }, { ...submission, choices });

    expect(await listMistakeIds(account.database, SCHOOL_GATE.id)).toEqual([questions[0].id]);
  });
});

it('summarizes the scores of one kind', async () => {
  const account = await new TestDevice().openAccount(await createUser());
  await account.editRecords((editor) =>
    editor.putMany('attempts', [
      ['reading', createAttempt('passage', 'reading', 0)],
      ...[20, 40, 60, 80, 100, 100].map((score, index) => [
        `listening-${index}`,
        createAttempt(`dialogue-${index % 2}`, 'listening', score, index),
      ]),
    ]),
  );

  expect(await getScoreSummary(account.database, 'listening')).toEqual({
    attemptCount: 6,
    exerciseCount: 2,
    averageScore: 67,
    recentScores: [100, 100, 80, 60, 40],
  });
});
