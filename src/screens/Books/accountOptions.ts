import type { TFunction } from 'i18next';
import type { Option } from '../../components';
import type { EventAccount } from '../../domain/books/event';

export function accountOptions(
  t: TFunction,
  accounts: readonly EventAccount[],
): Option<EventAccount>[] {
  return accounts.map(value => ({ value, label: t(`books.accounts.${value}`) }));
}
