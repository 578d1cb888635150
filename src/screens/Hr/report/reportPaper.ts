import type { TFunction } from 'i18next';
import type { CompanyIdentity } from '../../../domain/companies/company';
import { formatDay, formatMonth } from '../../../domain/dates/format';
import { EMPLOYEE_STATUSES } from '../../../domain/hr/employee';
import {
  fullCostOf,
  type HrReport,
  periodFiguresOf,
  periodMonthsOf,
} from '../../../domain/hr/report';
import { type Bani, formatLei } from '../../../domain/money/bani';
import { type Html, html } from '../../../domain/papers/html';
import { lineChartSvg } from '../../../domain/papers/lineChartSvg';
import { pageOf } from '../../../domain/papers/page';
import { formatPeriod } from '../../../domain/reports/periods';
import { dotted } from '../../../domain/text/dotted';
import type { Language } from '../../../domain/text/language';
import type { Paper } from '../../../hooks/usePrint';
import { chartsOf } from './charts';

const FIGURES = ['headcount', 'days', 'salaryCost'] as const;

// Tight enough for a year to fit on one page.
const STYLE = `
  h2 { margin: 10pt 0 2pt; }
  table { margin: 6pt 0; }
  td { padding: 1.5pt 5pt; }
  tfoot { font-weight: bold; }
  .note { font-size: 8pt; }
`;

function rowOf(label: string, ...figures: (string | number)[]): Html {
  return html`<tr>
    <td>${label}</td>
    ${figures.map(figure => html`<td class="figure">${figure}</td>`)}
  </tr>`;
}

function leiOrDash(amount: Bani | null): string {
  return amount === null ? '–' : formatLei(amount);
}

function monthsTable(t: TFunction, language: Language, report: HrReport): Html {
  const totals = periodFiguresOf(report);
  const rows = periodMonthsOf(report).map(({ month, headcount, days, salaryCost }) =>
    rowOf(
      formatMonth(month, language),
      headcount,
      days,
      formatLei(salaryCost),
      leiOrDash(report.fullCosts[month] ?? null),
    ),
  );
  return html`<table>
    <tr>
      <th>${t('hr.report.month')}</th>
      ${FIGURES.map(figure => html`<th class="figure">${t(`hr.report.${figure}`)}</th>`)}
      <th class="figure">${t('payroll.figures.cost')}</th>
    </tr>
    ${rows}
    <tfoot>
      ${rowOf(t('common.total'), '', totals.days, formatLei(totals.salaryCost), leiOrDash(fullCostOf(report)))}
    </tfoot>
  </table>`;
}

export function reportPaper(
  t: TFunction,
  language: Language,
  company: CompanyIdentity,
  report: HrReport,
): Paper {
  const title = `${t('hr.report.title')}, ${formatPeriod(report.period, language)}`;
  const filter = report.status && `${t('hr.fields.status')}: ${t(`hr.status.${report.status}`)}`;
  const statuses = EMPLOYEE_STATUSES.map(status =>
    rowOf(t(`hr.status.${status}`), report.breakdown[status]),
  );
  const charts = chartsOf(report, language).map(
    ({ figure, points, unit }) =>
      html`<div class="whole">
        <h2>${t(`hr.report.${figure}`)}</h2>
        ${lineChartSvg(points, unit)}
      </div>`,
  );
  const body = html`<h1>${title}</h1>
    <p class="muted">${dotted(company.name, filter)}</p>
    ${monthsTable(t, language, report)}
    <p class="muted note">${t('hr.report.costNote')}</p>
    <h2>${t('hr.report.breakdown')} ${t('hr.report.asOf', { date: formatDay(report.asOf) })}</h2>
    <table>
      ${statuses}
    </table>
    ${charts}`;
  return { title, html: pageOf({ title, body, style: STYLE }) };
}
