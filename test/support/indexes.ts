import { readFileSync } from 'node:fs';
import { PROJECT_ID } from '../../dev/ports';

/**
 * Fields that are only ever compared for equality. Firestore answers a query on any mix of them
 * from its single-field indexes, but the emulator's report cannot tell equality from order.
 */
const EQUALITY_ONLY = {
  customers: ['archived', 'searchKeys'],
  documentIndex: ['archived', 'category', 'partial', 'searchKeys', 'type'],
  employees: ['searchKeys', 'status'],
  invoices: ['customerId', 'grossTotal', 'isOpen', 'reaches', 'searchKeys', 'status', 'type'],
  items: ['searchKeys'],
  purchases: ['searchKeys', 'status'],
  templates: ['ownerId', 'searchKeys', 'shared'],
};

const isWithin = (path, parent) => `${path}.`.startsWith(`${parent}.`);

function shapeOf({ collectionGroup, queryScope, fields }) {
  const columns = fields.map(field => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  return `${queryScope} ${collectionGroup}: ${columns.join(', ')}`;
}

function hasSingleFieldIndex({ fieldOverrides }, { collectionGroup, queryScope }, field) {
  const nearest = fieldOverrides
    .filter(
      override =>
        override.collectionGroup === collectionGroup &&
        isWithin(field.fieldPath, override.fieldPath),
    )
    .sort((a, b) => b.fieldPath.length - a.fieldPath.length)[0];
  return nearest
    ? nearest.indexes.some(index => index.queryScope === queryScope && index.order === field.order)
    : queryScope === 'COLLECTION';
}

function isServed(config, needed) {
  const equalities = EQUALITY_ONLY[needed.collectionGroup] ?? [];
  const needsNoComposite =
    needed.fields.length === 1 ||
    needed.fields.every(({ fieldPath }) => equalities.some(name => isWithin(fieldPath, name)));
  return needsNoComposite
    ? needed.fields.every(field => hasSingleFieldIndex(config, needed, field))
    : config.indexes.some(index => shapeOf(index) === shapeOf(needed));
}

export function missingFrom(config, neededIndexes) {
  return neededIndexes.filter(needed => !isServed(config, needed)).map(shapeOf);
}

/** What production would need for the queries that the emulator has answered, and would lack. */
export async function missingIndexes() {
  const project = `projects/${PROJECT_ID}`;
  const emulator = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1`;
  const usage = await fetch(
    `${emulator}/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const { reports = [] } = await usage.json();
  const needed = reports.map(({ index }) => ({
    collectionGroup: index.name.split('/').at(-3),
    queryScope: index.queryScope,
    fields: index.fields.filter(field => field.fieldPath !== '__name__'),
  }));
  return missingFrom(JSON.parse(readFileSync('firestore.indexes.json', 'utf8')), needed);
}
