import type { TFunction } from 'i18next';
import type { Company } from '../../domain/companies/company';
import type { Day } from '../../domain/dates/days';
import { formatDay } from '../../domain/dates/format';
import { formatFiscalCode } from '../../domain/identifiers/fiscalCode';
import { formatLei } from '../../domain/money/bani';
import { type Html, html } from '../../domain/papers/html';
import { lineChartSvg } from '../../domain/papers/lineChartSvg';
import { pageOf } from '../../domain/papers/page';
import { formatPeriod } from '../../domain/reports/periods';
import { chartPointsOf, formatChange, type MetricReport } from '../../domain/reports/report';
import { dotted } from '../../domain/text/dotted';
import type { Language } from '../../domain/text/language';
import type { Paper } from '../../hooks/usePrint';

export interface ReportContent {
  /** At least one, all of the same period. */
  reports: MetricReport[];
  compare: boolean;
}

interface Setting {
  t: TFunction;
  language: Language;
  company: Company;
  today: Day;
}

const STYLE = `
  table { margin: 12pt 0 6pt; }
  h2 .figure { float: right; }
  .note { font-size: 8pt; }
`;

function summaryOf({ reports, compare }: ReportContent, { t, language }: Setting): Html {
  const [{ period, previous }] = reports;
  const rows = reports.map(
    report =>
      html`<tr>
        <td>${t(`reports.figures.${report.figure}`)}</td>
        <td class="figure"><b>${formatLei(report.value)}</b></td>
        ${compare && html`<td class="figure">${formatLei(report.previous.value)}</td>`}
        ${compare && html`<td class="figure">${formatChange(report)}</td>`}
      </tr>`,
  );
  return html`<table>
    <tr>
      <th>${t('reports.paper.metric')}</th>
      <th class="figure">${formatPeriod(period, language)}</th>
      ${compare && html`<th class="figure">${formatPeriod(previous.period, language)}</th>`}
      ${compare && html`<th class="figure">${t('reports.paper.change')}</th>`}
    </tr>
    ${rows}
  </table>`;
}

function chartOf(report: MetricReport, { t, language }: Setting): Html {
  return html`<section class="whole">
    <h2>
      ${t(`reports.figures.${report.figure}`)}
      <span class="figure">${formatLei(report.value)}</span>
    </h2>
    ${lineChartSvg(chartPointsOf(report, language), 'money')}
  </section>`;
}

export function reportPaper(content: ReportContent, setting: Setting): Paper {
  const { t, language, company, today } = setting;
  const title = t('reports.paper.title', {
    period: formatPeriod(content.reports[0].period, language),
  });
  const body = html`<h1>${title}</h1>
    <p>${dotted(company.name, formatFiscalCode(company.fiscalCode, company.vatPayer))}</p>
    ${summaryOf(content, setting)}
    <p class="muted note">${t('reports.paper.note', { date: formatDay(today) })}</p>
    ${content.reports.map(report => chartOf(report, setting))}`;
  return { title, html: pageOf({ title, body, style: STYLE }) };
}
