import { formatDay, formatMonth } from '../../dates/format';
import { formatIban } from '../../identifiers/iban';
import { formatAmount, formatLei } from '../../money/bani';
import { type Html, html } from '../../papers/html';
import { pageOf } from '../../papers/page';
import { dotted } from '../../text/dotted';
import { DAY_KINDS, type Figures, type Payslip, type SickPay } from '../payslip';
import { type Stage, stepsOf } from '../steps';
import { DAY_NAMES, FIGURE_NAMES } from './wording';

const TITLE = 'Fluturaș de salariu';

const STYLE = `
  section { padding: 12pt 0; border-bottom: 0.75pt dashed #6b7280; font-size: 9pt; }
  h1 { font-size: 13pt; }
  h2 { margin: 8pt 0 0; }
  td, th { padding: 2.5pt 5pt; }
  .tables { display: flex; gap: 14pt; align-items: flex-start; margin: 8pt 0; }
  .tables > * { flex: 1; }
  .tables table + table { margin-top: 8pt; }
  .basis { color: #4b5563; font-style: italic; }
  .result { font-weight: bold; }
`;

function tableOf(title: string, figures: Figures, stages: Stage[]): Html {
  const rows = stages
    .flatMap(stage => stepsOf(figures, stage))
    .map(
      ({ figure, amount, role }) =>
        html`<tr class="${role}">
          <td>${FIGURE_NAMES[figure]}</td>
          <td class="figure">${formatAmount(amount)}</td>
        </tr>`,
    );
  return html`<table>
    <tr>
      <th>${title}</th>
      <th class="figure">lei</th>
    </tr>
    ${rows}
  </table>`;
}

function sickPayLineOf({ from, to, percent, dailyBase }: SickPay): Html {
  return html`<p class="muted">
    Concediu medical ${formatDay(from)} – ${formatDay(to)}: ${percent}% din ${formatLei(dailyBase)}
    pe zi.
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
    <div class="tables">
      <div>
        ${tableOf('Drepturi', figures, ['earnings'])}
        ${tableOf('Costul angajatorului', figures, ['employer'])}
      </div>
      <div>${tableOf('Taxe și rețineri', figures, ['taxes', 'settlement'])}</div>
    </div>
    ${payslip.sickPay.map(sickPayLineOf)}
    ${iban && html`<p class="muted">Cont: ${formatIban(iban)}</p>`}
  </section>`;
}

/** One payslip or many, with a line to cut along between them. */
export function payslipsPage(issuer: string, payslips: Payslip[]): string {
  const body = html`${payslips.map(payslip => sectionOf(payslip, issuer))}`;
  return pageOf({ title: TITLE, body, style: STYLE });
}
