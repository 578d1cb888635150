import { dayInBucharest } from '../../../src/domain/dates/bucharest';
import { formatDay } from '../../../src/domain/dates/format';
import { parseOrRefuse } from '../../../src/domain/errors/validation';
import { newEmployeeRecords } from '../../../src/domain/hr/records';
import { type NewEmployee, newEmployeeSchema, USUAL_TERMS } from '../../../src/domain/hr/schemas';
import { formatLei } from '../../../src/domain/money/bani';
import { dotted } from '../../../src/domain/text/dotted';
import { fold } from '../../../src/domain/text/fold';
import { recordsOf } from '../core/firestore';
import { amountReader, type AmountReader } from '../files/table/amounts';
import { cellError } from '../files/table/cellError';
import { dayReader, type DayReader } from '../files/table/days';
import type { TableRow } from '../files/table/readTable';
import { employeesOf, personnelFilesOf } from '../hr/records';
import { storeEmployee } from '../hr/employees';
import { answerIn, codeIn, fullNameIn, textIn } from './cells';
import type { List } from './List';

const headings = {
  name: [
    'Nume și prenume',
    'Numele și prenumele',
    'Nume prenume',
    'Nume complet',
    'Nume',
    'Numele',
    'Nume de familie',
    'Nume salariat',
    'Nume angajat',
    'Salariat',
    'Angajat',
    'Full name',
    'Name',
    'Last name',
    'Surname',
    'Employee',
  ],
  firstName: ['Prenume', 'Prenumele', 'First name'],
  nationalId: ['CNP', 'Cod numeric personal', 'National ID'],
  jobTitle: ['Funcție', 'Funcția', 'Post', 'Ocupație', 'Meserie', 'Job title', 'Position'],
  hireDate: [
    'Data angajării',
    'Data angajare',
    'Angajat la',
    'Data începerii',
    'Data început',
    'Hire date',
    'Start date',
  ],
  grossSalary: [
    'Salariu brut',
    'Salariul brut',
    'Salariu de bază',
    'Salariul de bază',
    'Salariu de încadrare',
    'Brut',
    'Salariu',
    'Gross salary',
    'Gross',
    'Salary',
  ],
  lastDay: [
    'Ultima zi',
    'Data încetării',
    'Data încetare',
    'Data plecării',
    'Last day',
    'End date',
  ],
  idCard: ['Act de identitate', 'Carte de identitate', 'CI', 'Serie și număr CI', 'ID card'],
  address: ['Adresă', 'Domiciliu', 'Address'],
  iban: ['IBAN', 'Cont IBAN', 'Cont bancar', 'Bank account'],
  contractNumber: ['Nr. contract', 'Număr contract', 'Contract', 'Contract number'],
  hoursPerDay: ['Ore pe zi', 'Ore/zi', 'Hours per day', 'Hours a day'],
  workload: ['Normă'],
  vacationDaysPerYear: ['Zile de concediu', 'Zile concediu', 'Zile CO', 'Vacation days'],
  dependants: ['Persoane în întreținere', 'Dependants', 'Dependents'],
  schoolChildren: ['Copii la școală', 'School children'],
  mealTicket: ['Tichet de masă', 'Valoare tichet', 'Meal ticket'],
  mainJob: ['Funcție de bază', 'Funcția de bază', 'Main job'],
};

type Column = keyof typeof headings;
type Row = TableRow<Column>;

const TEXTS = ['jobTitle', 'idCard', 'address', 'iban', 'contractNumber'] as const;
const COUNTS = ['hoursPerDay', 'vacationDaysPerYear', 'dependants', 'schoolChildren'] as const;

function detailsIn(row: Row, readDay: DayReader): object {
  const { cells, line } = row;
  return {
    ...Object.fromEntries(TEXTS.map(column => [column, textIn(cells[column])])),
    name: fullNameIn(row),
    nationalId: codeIn(cells.nationalId),
    hireDate: readDay(cells.hireDate, line),
    lastDay: textIn(cells.lastDay) === '' ? null : readDay(cells.lastDay, line),
    carriedVacationDays: 0,
  };
}

/** `8`, `8,0` or `8 ore`. */
function countIn(text: string): number {
  return Number(text.replace(/ ?(h|ore|zile|hours|days)(\/zi)?$/i, '').replace(',', '.'));
}

/** A `normă` is written in words, in hours, or as a share of a full day such as `1` or `0,5`. */
function hoursOfWorkload(text: string, line: number): number {
  const count = text === '' || /intreag|full/.test(fold(text)) ? 1 : countIn(text);
  if (Number.isNaN(count)) {
    throw cellError('imports.badWorkload', text, line);
  }
  return count <= 1 ? count * USUAL_TERMS.hoursPerDay : count;
}

function termsIn({ cells, line }: Row, readAmount: AmountReader): object {
  const stated = COUNTS.filter(column => textIn(cells[column]) !== '');
  return {
    ...USUAL_TERMS,
    hoursPerDay: hoursOfWorkload(textIn(cells.workload), line),
    ...Object.fromEntries(stated.map(column => [column, countIn(textIn(cells[column]))])),
    grossSalary: readAmount(cells.grossSalary, line),
    mealTicket: readAmount(cells.mealTicket, line),
    mainJob: answerIn(cells.mainJob, line) ?? USUAL_TERMS.mainJob,
  };
}

export const employeeList: List<Column, NewEmployee> = {
  layout: {
    headings,
    needs: [['name'], ['nationalId'], ['jobTitle'], ['hireDate'], ['grossSalary']],
  },
  nameIn: fullNameIn,

  readerOf(rows) {
    const readDay = dayReader(rows.flatMap(({ cells }) => [cells.hireDate, cells.lastDay]));
    const readAmount = amountReader(
      rows.flatMap(({ cells }) => [cells.grossSalary, cells.mealTicket]),
    );
    return row =>
      parseOrRefuse(newEmployeeSchema, {
        details: detailsIn(row, readDay),
        terms: termsIn(row, readAmount),
        leave: null,
      });
  },

  summaryOf: ({ details, terms }) =>
    dotted(details.jobTitle, formatDay(details.hireDate), formatLei(terms.grossSalary)),
  keyOf: ({ details }) => details.nationalId,

  async storedKeys(companyId, employees, get) {
    const codes = employees.map(({ details }) => details.nationalId);
    const files = await get(personnelFilesOf(companyId).where('nationalId', 'in', codes));
    return recordsOf(files).map(({ nationalId }) => nationalId);
  },

  store(change, employee) {
    const { id } = employeesOf(change.company.id).doc();
    storeEmployee(change, newEmployeeRecords(id, employee, dayInBucharest(change.now)));
  },
};
