import { formatDay, formatMonth } from '../../dates/format';
import { formatIban } from '../../identifiers/iban';
import { type Bani, formatAmount, formatLei } from '../../money/bani';
import { type Html, html } from '../../papers/html';
import { pageOf } from '../../papers/page';
import { dotted } from '../../text/dotted';
import { DAY_KINDS, type Figure, type Figures, type Payslip, type SickPay } from '../payslip';
import { isWorthShowing, type Stage, stepsTo } from '../steps';
import { DAY_NAMES, FIGURE_NAMES, STAGE_NAMES } from './wording';

const TITLE = 'Fluturaș de salariu';

const COLUMNS: Stage[][] = [
  ['gross', 'net', 'toPay'],
  ['taxBase', 'cost'],
];

const STYLE = `
  section { padding: 12pt 0; border-bottom: 0.75pt dashed #6b7280; font-size: 9pt; }
  h1 { font-size: 13pt; }
  h2 { margin: 8pt 0 0; }
  td, th { padding: 1.5pt 5pt; }
  .tables { display: flex; gap: 14pt; align-items: flex-start; margin: 8pt 0; }
  .tables > * { flex: 1; }
  .tables table + table { margin-top: 8pt; }
  tfoot { font-weight: bold; }
`;

function rowOf(figure: Figure, amount: Bani): Html {
  return html`<tr>
    <td>${FIGURE_NAMES[figure]}</td>
    <td class="figure">${formatAmount(amount)}</td>
  </tr>`;
}

function tableOf(stage: Stage, figures: Figures): Html {
  return html`<table>
    <tr>
      <th>${STAGE_NAMES[stage]}</th>
      <th class="figure">lei</th>
    </tr>
    ${stepsTo(stage, figures).map(({ figure, amount }) => rowOf(figure, amount))}
    <tfoot>
      ${rowOf(stage, figures[stage])}
    </tfoot>
  </table>`;
}

function columnOf(stages: Stage[], figures: Figures): Html {
  const shown = stages.filter(stage => isWorthShowing(stage, figures));
  return html`<div>${shown.map(stage => tableOf(stage, figures))}</div>`;
}

function sickPayLineOf({ from, to, percent, dailyBase, hasUnpaidDay, arrears }: SickPay): Html {
  return html`<p class="muted">
    Concediu medical ${formatDay(from)} – ${formatDay(to)}: ${percent}% din ${formatLei(dailyBase)}
    pe zi. ${hasUnpaidDay && 'Prima zi lucrătoare nu se plătește.'}
    ${arrears > 0 && `Diferență pentru luna trecută: ${formatLei(arrears)}.`}
  </p>`;
}

function sectionOf(payslip: Payslip, issuer: string): Html {
  const { month, name, jobTitle, nationalId, baseSalary, days, figures, iban } = payslip;
  const dayCounts = DAY_KINDS.filter(kind => days[kind] > 0).map(
    kind => `${DAY_NAMES[kind]}: ${days[kind]}`,
  );
  return html`<section class="whole">
    <h1>${TITLE}, ${formatMonth(month, 'ro')}</h1>
    <p class="muted">${issuer}</p>
    <h2>${name}</h2>
    <p>${dotted(jobTitle, `CNP ${nationalId}`, `Salariu de bază: ${formatLei(baseSalary)}`)}</p>
    <p>${dotted(...dayCounts)}</p>
    <div class="tables">${COLUMNS.map(stages => columnOf(stages, figures))}</div>
    ${payslip.sickPay.map(sickPayLineOf)}
    ${iban && html`<p class="muted">Cont: ${formatIban(iban)}</p>`}
  </section>`;
}

/** One payslip or many, with a line to cut along between them. */
export function payslipsPage(issuer: string, payslips: Payslip[]): string {
  const body = html`${payslips.map(payslip => sectionOf(payslip, issuer))}`;
  return pageOf({ title: TITLE, body, style: STYLE });
}
