import { deadlineOf, workingDaysLeft } from '../../../src/domain/efactura/submission';

test.each([
  ['five working days on', '2026-03-02', '2026-03-09'],
  ['after the holidays', '2026-12-30', '2027-01-11'],
  ['five calendar days on, before 2026', '2025-11-03', '2025-11-08'],
])('the deadline is %s', (_, issueDate, deadline) => {
  expect(deadlineOf({ issueDate })).toBe(deadline);
});

test.each([
  ['2026-03-02', 5],
  ['2026-03-07', 1],
  ['2026-03-09', 0],
])('on %s there are %i working days left until Monday 9 March', (today, left) => {
  expect(workingDaysLeft('2026-03-09', today)).toBe(left);
});
