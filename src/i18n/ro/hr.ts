import type { HrError } from '../../domain/hr/errors';
import { attendance } from './hrAttendance';
import { employee, fields } from './hrEmployee';

export const hr = {
  views: {
    employees: 'Angajați',
    attendance: 'Pontaj',
    payroll: 'Salarii',
    certificates: 'Adeverințe',
    reports: 'Rapoarte',
  },
  status: {
    active: 'Activ',
    vacation: 'În concediu',
    medical_leave: 'Concediu medical',
    childcare_leave: 'Îngrijire copil',
    terminated: 'Contract încetat',
  },
  everyone: 'Toți',
  search: 'Caută după nume sau funcție',
  add: 'Adaugă un angajat',
  addFirst: 'Adaugă primul angajat',
  addFirstHint: 'Apoi completezi pontajul dintr-o atingere și emiți adeverințe.',
  pick: 'Alege angajatul',
  nobodyToPick: 'Firma nu are încă angajați. Îi adaugi din Personal.',
  startsOn: 'începe pe {{date}}',
  until: 'până\u00a0pe\u00a0{{date}}',
  days_one: '{{count}} zi',
  days_few: '{{count}} zile',
  days_other: '{{count}} de zile',
  workingDays_one: '{{count}} zi lucrătoare',
  workingDays_few: '{{count}} zile lucrătoare',
  workingDays_other: '{{count}} de zile lucrătoare',
  employee,
  fields,
  attendance,
  report: {
    title: 'Raport de personal',
    month: 'Luna',
    salaryCost: 'Cost salarial',
    headcount: 'Număr de angajați',
    days: 'Zile lucrătoare cumulate',
    breakdown: 'Angajați după stare',
    asOf: 'la {{date}}',
    costNote:
      'Salariile brute din contracte, proporțional cu zilele lucrătoare. Zilele de concediu medical și de îngrijire a copilului nu intră în cost.',
    export: 'Exportă PDF',
    empty: 'Firma nu a avut angajați în această perioadă.',
  },
  audit: {
    addEmployee: 'A adăugat angajatul',
    editEmployee: 'A modificat fișa angajatului',
    removeTerms: 'A anulat o modificare de contract pentru',
    removeEmployee: 'A șters angajatul',
    markDays: 'A modificat pontajul',
    fillMonth: 'A completat pontajul',
    closeMonth: 'A închis pontajul',
    reopenMonth: 'A redeschis pontajul',
  },
};

export const hrErrors: Record<HrError, string> = {
  alreadyEmployed: '{{name}} are același CNP și un contract în aceeași perioadă.',
  beforeHire: 'Data nu poate fi înaintea angajării.',
  endsBeforeStart: 'Sfârșitul nu poate fi înaintea începutului.',
  hasClosedMonths:
    'Angajatul apare într-un pontaj închis și nu poate fi șters. Completează-i ultima zi de contract.',
  invalidCnp: 'CNP-ul nu este valid. Verifică cele 13 cifre.',
  leaveTooLong: 'Un concediu poate dura cel mult {{years}} ani.',
  monthClosed:
    'Lună închisă: pontajul pe {{month}} se modifică doar după ce contabilul îl redeschide.',
  monthIncomplete: '{{name}} are zile nepontate. Completează luna înainte să o închizi.',
  monthNotClosed: 'Pontajul acestei luni nu este închis.',
  monthNotStarted: 'O lună care nu a început nu poate fi închisă.',
  nobodyEmployed: 'Firma nu are angajați în această lună.',
  notEmployed: '{{name}} nu are contract la acea dată.',
  wholeNumberBetween: 'Scrie un număr întreg între {{min}} și {{max}}.',
  wouldChangeClosedMonth:
    'Modificarea ar schimba luna {{month}}, care este închisă. Alege o dată ulterioară sau cere contabilului să o redeschidă.',
};
