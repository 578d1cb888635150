import { useCallback } from 'react';
import type { RecordRef } from '../domain/records/RecordRef';
import { useAppNavigation } from './useAppNavigation';

const SCREENS = {
  bookEvent: 'BookEvent',
  customer: 'Customer',
  document: 'Document',
  employee: 'Employee',
  invoice: 'Invoice',
  payroll: 'Payroll',
  post: 'Post',
  purchase: 'Purchase',
  statement: 'Statement',
} as const;

/** Shows a record of the open company. */
export function useOpenRecord(): (record: RecordRef) => void {
  const navigation = useAppNavigation();
  return useCallback(
    ({ type, id }) =>
      type === 'attendance'
        ? navigation.popTo('Tabs', { screen: 'Hr', params: { month: id } })
        : navigation.push(SCREENS[type], { id }),
    [navigation],
  );
}
