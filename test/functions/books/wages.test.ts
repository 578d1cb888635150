import { aBookEvent, figuresOf, reverseEvent, setPayrollCost } from '../../support/books';
import { anOwner } from '../../support/people';

const payJanuary = (owner, kind, amount) =>
  aBookEvent(owner, kind, amount, { wageMonth: '2026-01' });

const STEPS = {
  wages: owner => payJanuary(owner, 'wagesPaid', 600),
  taxes: owner => payJanuary(owner, 'wageTaxesPaid', 400),
  close: owner => setPayrollCost(owner, '2026-01', 1000),
  reopen: owner => setPayrollCost(owner, '2026-01', null),
  reverseFirst: (owner, [first]) => reverseEvent(owner, first),
};

test.each([
  ['wages, taxes', 1000, -1000, 0],
  ['close, wages, taxes', 1000, -1000, 0],
  ['wages, close', 1000, -600, 400],
  ['close, wages, reopen', 600, -600, 0],
  ['wages, close, reopen, close, taxes', 1000, -1000, 0],
  ['wages, close, reverseFirst', 1000, 0, 1000],
  ['wages, reverseFirst', 0, 0, 0],
])('after %s in February, January’s wages cost %i', async (steps, cost, bank, payable) => {
  const owner = (await anOwner()).on('2026-02-10');
  const results = [];
  for (const step of steps.split(', ')) {
    results.push(await STEPS[step](owner, results));
  }
  expect(await figuresOf(owner, '2026-01')).toMatchObject({ expenses: cost, bank: 0 });
  expect(await figuresOf(owner, '2026-02')).toMatchObject({ expenses: 0, bank, payable });
});

test('wages for a locked month with no payroll are a cost of the month they are paid in', async () => {
  const owner = (await anOwner()).on('2026-02-10');
  await owner.call('books', 'lock', { through: '2026-01-31' });
  await STEPS.wages(owner);
  expect(await figuresOf(owner, '2026-02')).toMatchObject({ expenses: 600, payable: 0 });
});
