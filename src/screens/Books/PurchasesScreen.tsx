import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { purchasesSource } from '../../api/books';
import {
  Chips,
  FloatingButton,
  ListCard,
  PagedList,
  Screen,
  SearchBox,
  Toolbar,
} from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { leftToSettle, type Purchase, standingPayments } from '../../domain/books/purchase';
import { formatShortDay } from '../../domain/dates/format';
import { formatLei } from '../../domain/money/bani';
import { dotted } from '../../domain/text/dotted';
import { useDebounced } from '../../hooks/useDebounced';
import { useLanguage } from '../../hooks/useLanguage';
import { useLiveList } from '../../hooks/useLiveList';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { badgeOf } from './wording';

const STATUSES = [null, 'open', 'paid', 'reversed'] as const;

export function PurchasesScreen({ navigation }: ScreenProps<'Purchases'>): ReactElement {
  const { t } = useTranslation();
  const company = useCompany();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<Purchase['status'] | null>(null);
  const purchases = useLiveList(purchasesSource(company.id, status, useDebounced(search)));
  const add = {
    label: t('books.purchases.add'),
    onPress: () => navigation.navigate('PurchaseForm'),
  };
  const filters = STATUSES.map(value => ({
    value,
    label: t(value ? `books.purchases.filters.${value}` : 'common.all'),
  }));

  return (
    <Screen title={t('books.purchases.title')} subtitle={company.name} scroll={false}>
      <Toolbar>
        <SearchBox value={search} onChange={setSearch} placeholder={t('books.purchases.search')} />
        <Chips options={filters} value={status} onChange={setStatus} />
      </Toolbar>
      <PagedList
        list={purchases}
        renderItem={purchase => (
          <PurchaseCard
            purchase={purchase}
            onPress={() => navigation.navigate('Purchase', { id: purchase.id })}
          />
        )}
        empty={
          search || status
            ? { icon: 'magnify', message: t('common.noResults') }
            : {
                icon: 'cart-outline',
                title: t('books.purchases.emptyTitle'),
                message: t('books.purchases.empty'),
                action: add,
              }
        }
      />
      <FloatingButton {...add} />
    </Screen>
  );
}

function PurchaseCard({
  purchase,
  onPress,
}: {
  purchase: Purchase;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isPartlyPaid = purchase.status === 'open' && standingPayments(purchase).length > 0;
  return (
    <ListCard
      title={purchase.supplierName}
      subtitle={dotted(
        purchase.number,
        formatShortDay(purchase.date, today, useLanguage()),
        isPartlyPaid && t('books.purchase.rest', { amount: formatLei(leftToSettle(purchase)) }),
      )}
      amount={purchase.gross}
      badge={badgeOf(t, purchase, today)}
      onPress={onPress}
    />
  );
}
