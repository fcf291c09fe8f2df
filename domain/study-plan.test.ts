import {
  calculateFinishDate,
  changeDailyQuota,
  createStudyPlan,
  formatPlanProgress,
  getDailyQuota,
} from './study-plan';

const CHANGED_PLAN = changeDailyQuota(createStudyPlan('primary', 20), 30, '2027-01-31');

it('keeps the old quota on the day of a change', () => {
  expect(getDailyQuota(CHANGED_PLAN, '2027-01-31')).toBe(20);
});

it('applies a changed quota from the next date', () => {
  expect(getDailyQuota(CHANGED_PLAN, '2027-02-01')).toBe(30);
});

it('keeps an earlier change in force on the day of a second change', () => {
  expect(getDailyQuota(changeDailyQuota(CHANGED_PLAN, 10, '2027-02-05'), '2027-02-05')).toBe(30);
});

it('cancels a pending change when the current quota is chosen again', () => {
  expect(changeDailyQuota(CHANGED_PLAN, 20, '2027-01-31').pendingDailyNew).toBeNull();
});

it('counts the start date as the first day toward the finish date', () => {
  expect(calculateFinishDate(583, 20, '2027-01-10')).toBe('2027-02-08');
});

it.each([
  [174, 600, '29%'],
  [599, 600, '99%'],
])('formats %i of %i words as %s', (coveredCount, wordCount, expectedText) => {
  expect(formatPlanProgress(coveredCount, wordCount)).toBe(expectedText);
});
