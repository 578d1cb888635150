import config from '../../../firestore.indexes.json';
import { missingFrom } from '../../support/indexes';

const needing = (queryScope, collectionGroup, ...paths) => ({
  queryScope,
  collectionGroup,
  fields: paths.map(fieldPath => ({ fieldPath, order: 'ASCENDING' })),
});

test.each([
  ['a declared composite index', needing('COLLECTION', 'invoices', 'isOpen', 'dueDate')],
  ['equalities alone', needing('COLLECTION', 'invoices', 'searchKeys.gor', 'status')],
  ['a field indexed across companies', needing('COLLECTION_GROUP', 'receipts', 'bookedAt')],
])('the index check accepts a query on %s', (_, query) => {
  expect(missingFrom(config, [query])).toEqual([]);
});

test.each([
  ['an undeclared composite index', needing('COLLECTION', 'invoices', 'status', 'dueDate')],
  ['an exempt field', needing('COLLECTION', 'invoices', 'buyer.name')],
  ['a field not indexed across companies', needing('COLLECTION_GROUP', 'receipts', 'date')],
])('the index check reports a query on %s', (_, query) => {
  expect(missingFrom(config, [query])).toHaveLength(1);
});
