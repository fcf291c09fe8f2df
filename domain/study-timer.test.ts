import { StudyTimer } from './study-timer';

it('pauses 60 seconds after the last activity', () => {
  expect(new StudyTimer(0).takeElapsedSeconds(600_000)).toBe(60);
});

it('leaves out the idle time between two activities', () => {
  const timer = new StudyTimer(0);
  timer.recordActivity(300_000);

  expect(timer.takeElapsedSeconds(310_000)).toBe(70);
});

it('carries a partial second into the next reading', () => {
  const timer = new StudyTimer(0);

  expect([timer.takeElapsedSeconds(1500), timer.takeElapsedSeconds(3000)]).toEqual([1, 2]);
});

it('counts nothing when the clock moves back', () => {
  expect(new StudyTimer(50_000).takeElapsedSeconds(10_000)).toBe(0);
});
