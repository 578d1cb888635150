import type { CompanyIdentity } from '../companies/company';
import type { Day } from '../dates/days';
import { formatDayAs, formatMonth } from '../dates/format';
import { daysOf } from '../dates/months';
import { isWorkingDay, workingDaysOf } from '../dates/workingDays';
import { formatFiscalCode } from '../identifiers/fiscalCode';
import { sumOf } from '../money/bani';
import { type Html, html } from '../papers/html';
import { pageOf } from '../papers/page';
import { dotted } from '../text/dotted';
import { ATTENDANCE_CODES, countOf } from './attendance';
import {
  endTimeOf,
  ROMANIAN_CODES,
  ROMANIAN_MEANINGS,
  type Timesheet,
  type TimesheetRow,
} from './timesheet';
import { dayOfMonth } from './weeks';

const TITLE = 'Foaie colectivă de prezență';

const STYLE = `
  h1 { font-size: 15pt; }
  table { margin: 8pt 0; table-layout: fixed; }
  th, td { padding: 2pt 0; border: 0.5pt solid #d1d5db; font-size: 7pt; line-height: 1.2;
    text-align: center; vertical-align: middle; }
  small { display: block; font-size: 5.5pt; font-weight: normal; }
  .person { width: 104pt; padding: 2pt 4pt; text-align: left; }
  .total { width: 18pt; }
  .free { background: #e5e7eb; }
  .legend { font-size: 8pt; }
  .signatures { display: flex; justify-content: space-around; margin-top: 20pt; }
`;

const LEGEND = dotted(
  ...ATTENDANCE_CODES.map(code => `${ROMANIAN_CODES[code]} = ${ROMANIAN_MEANINGS[code]}`),
);

function shadeOf(day: Day): string {
  return isWorkingDay(day) ? '' : 'free';
}

function headOf(days: Day[]): Html {
  const dayHeads = days.map(
    day =>
      html`<th class="${shadeOf(day)}">
        ${dayOfMonth(day)}<small>${formatDayAs(day, 'EEEEEE', 'ro')}</small>
      </th>`,
  );
  return html`<tr>
    <th class="person">Nume și prenume</th>
    ${dayHeads}
    <th class="total">Ore</th>
    ${ATTENDANCE_CODES.map(code => html`<th class="total">${ROMANIAN_CODES[code]}</th>`)}
  </tr>`;
}

function entryOf({ cells, shifts }: TimesheetRow, day: Day): Html {
  const code = cells[day];
  if (code !== 'W') {
    return html`<b>${code && ROMANIAN_CODES[code]}</b>`;
  }
  const shift = shifts[day];
  return html`<b>${shift.hoursPerDay}</b> <small>${shift.startTime}</small>
    <small>${endTimeOf(shift)}</small>`;
}

function rowOf(row: TimesheetRow, days: Day[]): Html {
  return html`<tr>
    <td class="person">
      <b>${row.name}</b>
      <p class="muted">${row.jobTitle}</p>
    </td>
    ${days.map(day => html`<td class="${shadeOf(day)}">${entryOf(row, day)}</td>`)}
    <td><b>${sumOf(Object.values(row.shifts), shift => shift.hoursPerDay)}</b></td>
    ${ATTENDANCE_CODES.map(code => html`<td>${countOf(row.cells, code) || '–'}</td>`)}
  </tr>`;
}

export function timesheetPage(
  company: CompanyIdentity,
  { month, closed, rows, continues }: Timesheet,
): string {
  const days = daysOf(month);
  const about = dotted(
    company.name,
    `CUI ${formatFiscalCode(company.fiscalCode, company.vatPayer)}`,
    `zile lucrătoare: ${workingDaysOf(month).length}`,
    !closed && 'provizorie, luna nu este închisă',
  );
  const body = html`<h1>${TITLE}, ${formatMonth(month, 'ro')}</h1>
    <p class="muted">${about}</p>
    <table>
      <thead>
        ${headOf(days)}
      </thead>
      ${rows.map(row => rowOf(row, days))}
    </table>
    <div class="whole">
      ${continues && html`<p>Lista continuă în foaia următoare.</p>`}
      <p class="legend muted">
        În zilele lucrate: numărul de ore, ora de începere și ora de sfârșit. ${LEGEND}
      </p>
      <div class="signatures">
        <p>Întocmit,</p>
        <p>Administrator,</p>
      </div>
    </div>`;
  return pageOf({ title: TITLE, body, style: STYLE });
}
