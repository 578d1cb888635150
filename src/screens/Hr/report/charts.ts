import { formatDayAs } from '../../../domain/dates/format';
import { firstDayOf } from '../../../domain/dates/months';
import { type HrReport, isSalaried } from '../../../domain/hr/report';
import type { ChartPoint, ChartUnit } from '../../../domain/reports/chart';
import type { Language } from '../../../domain/text/language';

interface Chart {
  figure: 'salaryCost' | 'days' | 'headcount';
  unit: ChartUnit;
  points: ChartPoint[];
}

/** A leave that costs no salary is charted by its days instead. */
export function chartsOf({ status, months }: HrReport, language: Language): Chart[] {
  const first = status === null || isSalaried(status) ? 'salaryCost' : 'days';
  return ([first, 'headcount'] as const).map(figure => ({
    figure,
    unit: figure === 'salaryCost' ? 'money' : 'count',
    points: months.map(figures => ({
      label: formatDayAs(firstDayOf(figures.month), 'LLL', language),
      value: figures[figure],
    })),
  }));
}
