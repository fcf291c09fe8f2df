import { scheduleAnswer, scheduleReview, UNSEEN_WORD } from './review';

const NOW = 1_000_000;
const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const MASTERED = { stage: 8, lapses: 0, status: 'mastered', nextReviewAt: null } as const;

function createState(stage: number) {
  return { stage, lapses: 2, status: 'learning' } as const;
}

describe('scheduleReview', () => {
  it.each([
    [0, 1, 5 * MINUTE],
    [1, 2, 30 * MINUTE],
    [2, 3, 12 * HOUR],
    [3, 4, DAY],
    [4, 5, 2 * DAY],
    [5, 6, 4 * DAY],
    [6, 7, 7 * DAY],
    [7, 8, 15 * DAY],
  ])('moves stage %i to %i on Know, due in %i ms', (stage, expectedStage, intervalMs) => {
    expect(scheduleReview(createState(stage), 'know', NOW)).toEqual({
      stage: expectedStage,
      lapses: 2,
      status: 'learning',
      nextReviewAt: NOW + intervalMs,
    });
  });

  it('masters a word on Know at stage 8', () => {
    expect(scheduleReview(createState(8), 'know', NOW)).toEqual({ ...MASTERED, lapses: 2 });
  });

  it('keeps the stage on Vague and reviews in 12 hours', () => {
    expect(scheduleReview(createState(5), 'vague', NOW)).toMatchObject({
      stage: 5,
      nextReviewAt: NOW + 12 * HOUR,
    });
  });

  it('starts learning a new word at stage 0 on Vague', () => {
    expect(scheduleReview(UNSEEN_WORD, 'vague', NOW)).toMatchObject({
      stage: 0,
      status: 'learning',
    });
  });

  it('returns to stage 1 and counts a lapse on Forgot', () => {
    expect(scheduleReview(createState(4), 'forgot', NOW)).toEqual({
      stage: 1,
      lapses: 3,
      status: 'learning',
      nextReviewAt: NOW + 5 * MINUTE,
    });
  });
});

describe('scheduleAnswer', () => {
  const dueTomorrow = { ...createState(4), nextReviewAt: NOW + DAY };

  it('grades an unseen word as a new word', () => {
    expect(scheduleAnswer(null, 'know', NOW)).toMatchObject({ stage: 1 });
  });

  it('advances a word that is due exactly now', () => {
    expect(scheduleAnswer({ ...dueTomorrow, nextReviewAt: NOW }, 'know', NOW)).toMatchObject({
      stage: 5,
    });
  });

  it('does not advance a word that is not due', () => {
    expect(scheduleAnswer(dueTomorrow, 'know', NOW)).toBeNull();
  });

  it('brings a distant review forward on Vague', () => {
    expect(scheduleAnswer(dueTomorrow, 'vague', NOW)).toMatchObject({
      nextReviewAt: NOW + 12 * HOUR,
    });
  });

  it('does not postpone a near review on Vague', () => {
    expect(scheduleAnswer({ ...dueTomorrow, nextReviewAt: NOW + MINUTE }, 'vague', NOW)).toBeNull();
  });

  it('applies Forgot to a mastered word', () => {
    expect(scheduleAnswer(MASTERED, 'forgot', NOW)).toMatchObject({ stage: 1, status: 'learning' });
  });
});
