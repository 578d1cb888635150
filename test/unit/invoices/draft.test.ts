import { resume, withChanges } from '../../../src/domain/invoices/draft';
import { aDraftRecord, aLine } from '../../support/invoiceRecords';

test.each([
  ['2027-01-12', '2027-01-20'],
  ['2027-01-05', '2027-01-05'],
])('a draft saved on 12 January and dated %s opens on the 20th dated %s', (issueDate, opened) => {
  expect(resume(aDraftRecord({ issueDate }), '2027-01-20').issueDate).toBe(opened);
});

test('a draft keeps a figure that cannot be read, as it was typed', () => {
  const draft = aDraftRecord({ lines: [aLine({ unitPrice: '1.250' })] });
  expect(resume(draft, '2027-01-12').lines[0].unitPrice).toBe('1.250');
});

test('a draft with damaged lines opens without them', () => {
  expect(resume({ ...aDraftRecord({ id: 'a' }), lines: [7] }, '2027-01-12').lines).toEqual([]);
});

test('waiting changes replace and remove saved drafts', () => {
  const edited = aDraftRecord({ id: 'b', notes: 'Avans' });
  const changes = [
    { id: 'a', draft: null },
    { id: 'b', draft: edited },
  ];
  expect(withChanges([aDraftRecord({ id: 'a' }), aDraftRecord({ id: 'b' })], changes)).toEqual([
    edited,
  ]);
});
