import type { ReactElement } from 'react';
import { Loaded, Page } from '../../components';
import { monthOf } from '../../domain/dates/months';
import { periodAround } from '../../domain/reports/periods';
import { useToday } from '../../hooks/useToday';
import { ActivityStrip } from '../Feed/ActivityStrip';
import { BooksLinks } from './BooksLinks';
import { DashboardFigures } from './DashboardFigures';
import { FirstSteps } from './FirstSteps';
import { NeedsAttention } from './NeedsAttention';
import { useTotals } from './useTotals';

export function DashboardScreen(): ReactElement {
  const live = useTotals();
  const period = periodAround(monthOf(useToday()), 'month');
  return (
    <Page>
      <Loaded live={live}>
        {totals => (
          <>
            <DashboardFigures totals={totals} period={period} />
            {Object.keys(totals).length === 0 && <FirstSteps />}
            <NeedsAttention totals={totals} period={period} />
          </>
        )}
      </Loaded>
      <ActivityStrip />
      <BooksLinks />
    </Page>
  );
}
