import { formatDay, formatMonth } from '../../dates/format';
import { workingDaysOf } from '../../dates/workingDays';
import { type Bani, formatAmount, formatLei } from '../../money/bani';
import { type Html, html } from '../../papers/html';
import { pageOf } from '../../papers/page';
import { dotted } from '../../text/dotted';
import { duesOf } from '../dues';
import type { Figures, Payslip } from '../payslip';
import { type PayrollRun, totalsOf } from '../run';
import { stepsTo } from '../steps';
import { FIGURE_NAMES, PAYEE_NAMES, STAGE_NAMES } from './wording';

const TITLE = 'Stat de plată';

const STYLE = `
  h1 { font-size: 15pt; }
  .people { margin-top: 8pt; }
  .people th, .people td { padding: 3pt; font-size: 7.5pt; line-height: 1.25; }
  .people th { white-space: normal; vertical-align: bottom; }
  .person { width: 140pt; }
  .total { font-weight: bold; }
  .closing { display: flex; gap: 24pt; align-items: flex-start; margin-top: 12pt; font-size: 8.5pt; }
  .closing td, .closing th { padding: 2pt 5pt; }
  .signatures { display: flex; justify-content: space-around; margin-top: 14pt; }
`;

const COLUMNS: [title: string, amountOf: (figures: Figures) => Bani][] = [
  ['Salariu realizat', ({ salary }) => salary],
  ['Concediu odihnă', each => each.vacationPay + each.vacationCompensation],
  ['Concediu medical', each => each.employerSickPay + each.fundSickPay],
  ['Sporuri, altele', each => each.permanentExtras + each.overtime + each.bonus + each.adjustment],
  ['Venit brut', ({ gross }) => gross],
  ['Tichete', ({ mealTickets }) => mealTickets],
  ['Sumă netaxabilă', ({ untaxed }) => untaxed],
  ['CAS', ({ cas }) => cas],
  ['CASS', ({ cass }) => cass],
  ['Deducere', ({ deduction }) => deduction],
  ['Bază impozit', ({ taxBase }) => taxBase],
  ['Impozit', ({ tax }) => tax],
  ['Salariu net', ({ net }) => net],
  ['Avans, rețineri', each => each.advance + each.withheld],
  ['Rest de plată', ({ toPay }) => toPay],
];

/** Some of a run's payslips, by name, and how many come before them. */
export interface RunPart {
  run: PayrollRun;
  payslips: Payslip[];
  offset: number;
}

/** Nearly all amounts are whole lei, and so many columns have no room for their zeros. */
function amountCellOf(amount: Bani): Html {
  return html`<td class="figure">${formatAmount(amount).replace(',00', '')}</td>`;
}

function amountCellsOf(figures: Figures): Html[] {
  return COLUMNS.map(([, amountOf]) => amountCellOf(amountOf(figures)));
}

function rowOf(payslip: Payslip, position: number): Html {
  const { name, jobTitle, nationalId, baseSalary, days, figures } = payslip;
  return html`<tr>
    <td>${position}</td>
    <td>
      <b>${name}</b>
      <p class="muted">${dotted(nationalId, jobTitle)}</p>
    </td>
    ${amountCellOf(baseSalary)}
    <td class="figure">${days.worked} / ${days.vacation} / ${days.sick}</td>
    ${amountCellsOf(figures)}
    <td></td>
  </tr>`;
}

function closingOf(run: PayrollRun): Html {
  const totals = totalsOf(run);
  const dues = duesOf(run).map(
    ({ payee, dueDate, amount }) =>
      html`<tr>
        <td>${PAYEE_NAMES[payee]}</td>
        <td>${dueDate ? formatDay(dueDate) : 'conform contractului'}</td>
        <td class="figure">${formatLei(amount)}</td>
      </tr>`,
  );
  const total = { figure: 'cost', amount: totals.cost } as const;
  const costs = [...stepsTo('cost', totals), total].map(
    ({ figure, amount }) =>
      html`<tr>
        <td>${FIGURE_NAMES[figure]}</td>
        <td class="figure">${formatLei(amount)}</td>
      </tr>`,
  );
  return html`<div class="whole">
    <div class="closing">
      <table>
        <tr>
          <th>De plătit</th>
          <th>Termen</th>
          <th class="figure">Suma</th>
        </tr>
        ${dues}
      </table>
      <table>
        <tr>
          <th>${STAGE_NAMES.cost}</th>
          <th class="figure">Suma</th>
        </tr>
        ${costs}
      </table>
    </div>
    <div class="signatures">
      <p>Întocmit,</p>
      <p>Administrator,</p>
    </div>
  </div>`;
}

/** The totals and what is due close the last part. */
export function sheetPage(issuer: string, { run, payslips, offset }: RunPart): string {
  const isLast = offset + payslips.length >= run.tally.headcount;
  const total = html`<tr class="total">
    <td colspan="4">Total general</td>
    ${amountCellsOf(totalsOf(run))}
    <td></td>
  </tr>`;
  const body = html`<h1>${TITLE}, ${formatMonth(run.month, 'ro')}</h1>
    <p class="muted">
      ${dotted(issuer, `zile lucrătoare: ${workingDaysOf(run.month).length}`, 'sume în lei')}
    </p>
    <table class="people">
      <thead>
        <tr>
          <th>Nr.</th>
          <th class="person">Nume și prenume</th>
          <th class="figure">Salariu de bază</th>
          <th class="figure">Zile lucrate / CO / CM</th>
          ${COLUMNS.map(([title]) => html`<th class="figure">${title}</th>`)}
          <th>Semnătura</th>
        </tr>
      </thead>
      ${payslips.map((payslip, index) => rowOf(payslip, offset + index + 1))} ${isLast && total}
    </table>
    ${isLast ? closingOf(run) : html`<p>Lista continuă în partea următoare.</p>`}`;
  return pageOf({ title: TITLE, body, style: STYLE });
}
