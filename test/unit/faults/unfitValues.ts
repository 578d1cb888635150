import { daySchema } from '../../../src/domain/dates/schemas';

function isFit(name, value) {
  if (/(^d|D)ate$/.test(name)) {
    return daySchema.safeParse(value).success;
  }
  if (/^(amount|net|vat|gross|payable)$/.test(name)) {
    return Number.isSafeInteger(value);
  }
  return typeof value === 'number' ? Number.isFinite(value) : value !== undefined;
}

/** The fields, at any depth, that could not be stored or counted with. */
export function unfitValuesIn(record) {
  return Object.entries(typeof record === 'object' ? (record ?? {}) : {}).flatMap(
    ([name, value]) => {
      if (typeof value === 'object') {
        return unfitValuesIn(value);
      }
      return isFit(name, value) ? [] : { [name]: value };
    },
  );
}
